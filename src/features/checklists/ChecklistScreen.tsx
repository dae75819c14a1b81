import { type ReactElement, useState } from 'react';
import { getChecklistProgress } from '../../catalog/checklistProgress';
import { InformationNotice } from '../../catalog/components/InformationNotice';
import { useCatalog } from '../../catalog/hooks';
import { getEntry } from '../../catalog/lookup';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { useObservable } from '../../state/useObservable';
import { useStore } from '../../store/hooks';
import { resetChecklist } from '../../store/markActions';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Deferred } from '../../ui/Deferred';
import { Group, Section } from '../../ui/layout';
import { PageTitle } from '../../ui/PageTitle';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/snackbarController';
import { StepItem } from './StepItem';

const FIRST_SCREEN_GROUP_COUNT = 2;

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>): ReactElement {
  const { t, language } = useTranslator();
  const store = useStore();
  const snackbar = useSnackbar();
  const checklist = getEntry(useCatalog().checklists, route.params.id);
  const progress = getChecklistProgress(checklist, useObservable(store.checklistTicks));
  const [openStepId, setOpenStepId] = useState<string | null>(null);

  const sections = checklist.groups.map(({ heading, steps }) => (
    <Section key={heading.en} heading={heading[language]}>
      <Group>
        {steps.map((step) => (
          <StepItem
            key={step.id}
            checklist={checklist}
            step={step}
            isOpen={step.id === openStepId}
            onOpenChange={setOpenStepId}
          />
        ))}
      </Group>
    </Section>
  ));

  return (
    <Screen>
      <PageTitle title={checklist.title[language]} summary={checklist.summary[language]} />
      <ProgressBar label={t('checklists.progress', { ...progress })} {...progress} />
      {progress.completedCount === progress.totalCount && (
        <Banner tone="primary" icon="circle-check" message={t('checklists.complete')} isAnnounced />
      )}
      {sections.slice(0, FIRST_SCREEN_GROUP_COUNT)}
      <Deferred>{sections.slice(FIRST_SCREEN_GROUP_COUNT)}</Deferred>
      {progress.completedCount > 0 && (
        <Button
          variant="text"
          icon="rotate-ccw"
          label={t('checklists.reset')}
          onPress={() => snackbar.show(t('checklists.wasReset'), resetChecklist(store, checklist.id))}
        />
      )}
      <InformationNotice />
    </Screen>
  );
}
