import type { ReactElement } from 'react';
import { useOptionalCatalog } from '../../catalog/hooks';
import type { DateTemplate } from '../../catalog/schema';
import { useTranslator } from '../../i18n/translator';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/fields/Field';

interface TemplateChipsProps {
  /** Limits the chips to these templates. */
  templateIds?: string[];
  onSelect: (template: DateTemplate) => void;
}

export function TemplateChips({ templateIds, onSelect }: TemplateChipsProps): ReactElement | null {
  const { t, language } = useTranslator();
  const templates = useOptionalCatalog()?.dateTemplates.filter(({ id }) => templateIds?.includes(id) ?? true);
  if (!templates) return null;
  return (
    <Field label={t('dates.startFrom')}>
      <ChipGroup label={t('dates.startFrom')}>
        {templates.map((template) => (
          <Chip key={template.id} label={template.name[language]} onPress={() => onSelect(template)} />
        ))}
      </ChipGroup>
    </Field>
  );
}
