import { useSyncExternalStore } from 'react';
import { useCatalog } from '../../catalog/hooks';
import { useStore } from '../../store/hooks';
import { countAnswers } from '../../store/worksheetQueries';

export function useAnswerProgress(worksheetId: string): { completedCount: number; totalCount: number } {
  const store = useStore();
  const { reportQuestions } = useCatalog();
  const completedCount = useSyncExternalStore(
    store.worksheetAnswers.subscribe,
    () => countAnswers(store, worksheetId, reportQuestions).completedCount,
  );
  return { completedCount, totalCount: reportQuestions.length };
}
