import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useToday } from '../../../adapters/useClock';
import { GuideRow } from '../../../catalog/components/EntryRows';
import { ChangesOftenNotice, SourceCard } from '../../../catalog/components/SourceCard';
import { useOptionalCatalog } from '../../../catalog/hooks';
import type { DateTemplate } from '../../../catalog/schema';
import { addDays, type LocalDate } from '../../../domain/localDate';
import { useTranslator } from '../../../i18n/translator';
import { Banner } from '../../../ui/Banner';
import { DateField } from '../../../ui/fields/PickerField';
import { Card, Group, Section } from '../../../ui/layout';
import { SwitchRow } from '../../../ui/Row';
import { TemplateChips } from '../TemplateChips';
import type { DateFormProps } from './DateFields';
import { type DateFormValues, getRenewalInput } from './dateForm';

function useTemplate({ control }: DateFormProps): DateTemplate | undefined {
  const templateId = useWatch({ control, name: 'templateId' });
  return useOptionalCatalog()?.dateTemplates.find(({ id }) => id === templateId);
}

/** Offers the templates until the date has a title. */
export function TemplateSuggestions({
  control,
  onSelect,
}: DateFormProps & { onSelect: (template: DateTemplate) => void }): ReactElement | null {
  const isBlank = useWatch({ control, name: 'title', compute: (title) => title === '' });
  const template = useTemplate({ control });
  return isBlank && !template ? <TemplateChips onSelect={onSelect} /> : null;
}

export function TemplateHint({ control }: DateFormProps): ReactElement | null {
  const { language } = useTranslator();
  const template = useTemplate({ control });
  if (!template) return null;
  return (
    <>
      <Banner tone="primary" message={template.hint[language]} />
      <ChangesOftenNotice changesOften={template.changesOften} />
    </>
  );
}

export function RenewalFields({ control }: DateFormProps): ReactElement | null {
  const { t, language } = useTranslator();
  const today = useToday();
  const template = useTemplate({ control });
  const [title, category, date] = useWatch({ control, name: ['title', 'category', 'date'] });
  const { field: hasRenewal } = useController({ control, name: 'hasRenewal' });

  function validateRenewalDate(_renewalDate: LocalDate | null, values: DateFormValues): true | string {
    const input = values.hasRenewal ? getRenewalInput(values, template, language, today) : null;
    return (
      input === null || values.date === null || input.date < values.date || t('fieldErrors.renewalTooLate')
    );
  }

  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'renewalDate', rules: { validate: validateRenewalDate } });
  const renewal = getRenewalInput({ title, category, date, renewalDate: value }, template, language, today);
  if (!renewal) return null;

  return (
    <Group>
      <SwitchRow
        title={t('dates.addRenewal')}
        subtitle={renewal.title}
        isOn={hasRenewal.value}
        onChange={hasRenewal.onChange}
      />
      {hasRenewal.value && (
        <Card>
          <DateField
            ref={ref}
            label={t('dates.fields.renewalDate')}
            hint={t(
              value === null && renewal.date === addDays(today, 1)
                ? 'dates.renewalNowHint'
                : 'dates.renewalHint',
            )}
            value={renewal.date}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        </Card>
      )}
    </Group>
  );
}

export function TemplateSources({ control }: DateFormProps): ReactElement | null {
  const { t } = useTranslator();
  const template = useTemplate({ control });
  if (!template) return null;
  return (
    <Section heading={t('common.learnMore')}>
      <Group>
        <GuideRow id={template.guideId} />
      </Group>
      <SourceCard sourceId={template.sourceId} />
    </Section>
  );
}
