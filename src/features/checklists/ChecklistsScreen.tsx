import type { ReactElement } from 'react';
import { ChecklistRow } from '../../catalog/components/EntryRows';
import { useCatalog } from '../../catalog/hooks';
import { useTranslator } from '../../i18n/translator';
import { Group } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function ChecklistsScreen(): ReactElement {
  const { t } = useTranslator();
  const { checklists } = useCatalog();
  return (
    <Screen>
      <Text color="textMuted">{t('checklists.introduction')}</Text>
      <Group>
        {checklists.map(({ id }) => (
          <ChecklistRow key={id} id={id} />
        ))}
      </Group>
    </Screen>
  );
}
