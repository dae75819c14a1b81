import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useToday } from '../../../adapters/useClock';
import type { LocalDate } from '../../../domain/localDate';
import {
  type DateTiming,
  MAX_OFFSET_DAYS,
  parseOffsetDays,
  PRESET_OFFSETS_DAYS,
} from '../../../domain/trackedDate';
import { useTranslator } from '../../../i18n/translator';
import { TriggerList } from '../../../reminders/TriggerList';
import { Banner } from '../../../ui/Banner';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { Field } from '../../../ui/fields/Field';
import { TextField } from '../../../ui/fields/TextField';
import { Stack } from '../../../ui/layout';
import { useNextTriggers } from '../useNextTriggers';
import type { DateFormProps } from './DateFields';
import { listOffsetsDays } from './dateForm';

/** Lists the days on which the reminders will fire. */
function ReminderPreview({ timing }: { timing: DateTiming }): ReactElement {
  const { t } = useTranslator();
  const triggers = useNextTriggers(timing);
  if (triggers.length === 0) {
    const hasOffsets = timing.remindOffsetsDays.length > 0;
    return (
      <Banner
        tone="warning"
        icon="bell-off"
        message={t(hasOffsets ? 'dates.allRemindersPast' : 'dates.noReminderChosen')}
        isAnnounced
      />
    );
  }
  return <TriggerList triggers={triggers} />;
}

export function ReminderFields({
  control,
  storedDate,
}: DateFormProps & { storedDate: LocalDate | undefined }): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const [date, time, repeat] = useWatch({ control, name: ['date', 'time', 'repeat'] });
  const { field: offsets } = useController({ control, name: 'offsetsDays' });
  const {
    field: { ref, value: customOffset, onChange: setCustomOffset },
    fieldState,
  } = useController({
    control,
    name: 'customOffset',
    rules: {
      validate: (text) =>
        !text?.trim() ||
        parseOffsetDays(text) !== null ||
        t('fieldErrors.offsetRange', { max: MAX_OFFSET_DAYS }),
    },
  });
  // The banner at the top of the editor already says that this date has passed.
  const isKnownToBePast = date === storedDate && repeat === 'none' && date < today;
  const offsetsDays = offsets.value;
  const options = [...new Set([...PRESET_OFFSETS_DAYS, ...offsetsDays])].sort((left, right) => left - right);

  function toggleOffset(offsetDays: number): void {
    const isSelected = offsetsDays.includes(offsetDays);
    const nextOffsetsDays = isSelected
      ? offsetsDays.filter((other) => other !== offsetDays)
      : [...offsetsDays, offsetDays];
    offsets.onChange(nextOffsetsDays.sort((left, right) => right - left));
  }

  return (
    <Stack gap="sm">
      <Field label={t('dates.fields.reminders')}>
        <ChipGroup label={t('dates.fields.reminders')}>
          {options.map((offsetDays) => (
            <Chip
              key={offsetDays}
              role="checkbox"
              label={offsetDays === 0 ? t('dates.sameDay') : t('dates.offset', { count: offsetDays })}
              isSelected={offsetsDays.includes(offsetDays)}
              onPress={() => toggleOffset(offsetDays)}
            />
          ))}
          <Chip
            role="checkbox"
            label={t('dates.customOffset')}
            isSelected={customOffset !== null}
            onPress={() => setCustomOffset(customOffset === null ? '' : null)}
          />
        </ChipGroup>
      </Field>
      {customOffset !== null && (
        <TextField
          ref={ref}
          label={t('dates.fields.customOffset', { max: MAX_OFFSET_DAYS })}
          value={customOffset}
          onChangeText={setCustomOffset}
          error={fieldState.error?.message}
          inputMode="numeric"
          autoFocus
        />
      )}
      {date !== null && !isKnownToBePast && (
        <ReminderPreview
          timing={{ date, time, repeat, remindOffsetsDays: listOffsetsDays({ offsetsDays, customOffset }) }}
        />
      )}
    </Stack>
  );
}
