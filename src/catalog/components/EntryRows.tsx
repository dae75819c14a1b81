import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { isolateLeftToRight } from '../../i18n/bidi';
import { useTranslator } from '../../i18n/translator';
import { useObservable } from '../../state/useObservable';
import { useStore } from '../../store/hooks';
import { IconLine } from '../../ui/Pill';
import { Row } from '../../ui/Row';
import { useCatalog } from '../hooks';
import { getEntry, getPhoneLines } from '../lookup';
import { getChecklistProgress } from '../checklistProgress';
import { estimateReadingMinutes } from '../readingTime';
import { CATEGORY_TONES, LIFE_EVENT_TONES, TOPIC_TONES } from './tones';

interface EntryRowProps {
  id: string;
}

export const GuideRow = memo(function GuideRow({ id }: EntryRowProps): ReactElement {
  const { t, language } = useTranslator();
  const navigation = useNavigation();
  const guide = getEntry(useCatalog().guides, id);
  const readingTime = t('guides.readingTime', { count: estimateReadingMinutes(guide, language) });
  return (
    <Row
      icon={guide.icon}
      tone={TOPIC_TONES[guide.topic]}
      title={guide.title[language]}
      subtitle={`${t(`guides.jurisdictions.${guide.jurisdiction}`)} · ${readingTime}`}
      onPress={() => navigation.navigate('Guide', { id })}
    />
  );
});

export const ServiceRow = memo(function ServiceRow({ id }: EntryRowProps): ReactElement {
  const { language, direction } = useTranslator();
  const navigation = useNavigation();
  const { services, phones } = useCatalog();
  const service = getEntry(services, id);
  const [phoneId] = service.phoneIds;
  const number =
    phoneId === undefined ? undefined : getPhoneLines(getEntry(phones, phoneId), language)[0].number;
  return (
    <Row
      icon={service.icon}
      tone={LIFE_EVENT_TONES[service.lifeEvents[0]]}
      title={service.name[language]}
      subtitle={service.line[language]}
      extraLabel={number}
      onPress={() => navigation.navigate('Service', { id })}
    >
      {number !== undefined && (
        <IconLine icon="phone" color="primary">
          {isolateLeftToRight(number, direction)}
        </IconLine>
      )}
    </Row>
  );
});

export const ChecklistRow = memo(function ChecklistRow({ id }: EntryRowProps): ReactElement {
  const { t, language } = useTranslator();
  const navigation = useNavigation();
  const { checklists, lifeEvents } = useCatalog();
  const checklist = getEntry(checklists, id);
  const { completedCount, totalCount } = getChecklistProgress(
    checklist,
    useObservable(useStore().checklistTicks),
  );
  return (
    <Row
      icon={getEntry(lifeEvents, checklist.lifeEvent).icon}
      tone={LIFE_EVENT_TONES[checklist.lifeEvent]}
      title={checklist.title[language]}
      subtitle={
        completedCount === 0
          ? t('checklists.stepCount', { count: totalCount })
          : t('checklists.progress', { completedCount, totalCount })
      }
      onPress={() => navigation.navigate('Checklist', { id })}
    />
  );
});

export const TermRow = memo(function TermRow({ id }: EntryRowProps): ReactElement {
  const { language } = useTranslator();
  const navigation = useNavigation();
  const { name, abbreviations, meaning } = getEntry(useCatalog().glossary, id);
  const [abbreviation] = abbreviations;
  return (
    <Row
      title={abbreviation === undefined ? name.fr : `${name.fr} (${abbreviation})`}
      subtitle={language === 'fr' ? meaning.fr : name[language]}
      onPress={() => navigation.navigate('Term', { id })}
    />
  );
});

export const TemplateRow = memo(function TemplateRow({ id }: EntryRowProps): ReactElement {
  const { t, language } = useTranslator();
  const navigation = useNavigation();
  const template = getEntry(useCatalog().dateTemplates, id);
  return (
    <Row
      icon="calendar-plus"
      tone={CATEGORY_TONES[template.category]}
      title={t('dates.addToMyDates')}
      subtitle={template.title[language]}
      onPress={() => navigation.navigate('DateEditor', { templateId: id })}
    />
  );
});
