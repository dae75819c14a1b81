import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useToday } from '../../adapters/useClock';
import { useTranslator } from '../../i18n/translator';
import type { Worksheet } from '../../store/records';
import { Row } from '../../ui/Row';
import { useAnswerProgress } from './useAnswerProgress';

export function WorksheetRow({ worksheet, title }: { worksheet: Worksheet; title?: string }): ReactElement {
  const { t, formatPeriod } = useTranslator();
  const navigation = useNavigation();
  const today = useToday();
  const progress = t('worksheets.progress', useAnswerProgress(worksheet.id));
  const period = formatPeriod(worksheet, today);
  const isDone = worksheet.status === 'done';
  return (
    <Row
      icon={isDone ? 'circle-check' : 'clipboard-list'}
      tone={isDone ? 'other' : 'primary'}
      title={title ?? period}
      subtitle={`${title === undefined ? t(`worksheets.statuses.${worksheet.status}`) : period} · ${progress}`}
      onPress={() => navigation.navigate('Worksheet', { id: worksheet.id })}
    />
  );
}
