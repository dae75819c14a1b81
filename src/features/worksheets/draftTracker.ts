import { createRequiredContext } from '../../state/createRequiredContext';
import { createObservable, type Observable } from '../../state/observable';
import type { DraftStatus } from './autosave';

/** Combines the draft statuses of a worksheet's text fields. */
export interface DraftTracker {
  hasPendingText: Observable<boolean>;
  /** Some text would be lost if the screen closed now. */
  hasBlockedText: Observable<boolean>;
  setFieldStatus: (fieldId: string, status: DraftStatus) => void;
}

export function createDraftTracker(): DraftTracker {
  const statusByFieldId = new Map<string, DraftStatus>();
  const hasPendingText = createObservable(false);
  const hasBlockedText = createObservable(false);
  return {
    hasPendingText,
    hasBlockedText,
    setFieldStatus(fieldId, status) {
      const statuses = [...statusByFieldId.set(fieldId, status).values()];
      hasPendingText.set(statuses.includes('pending'));
      hasBlockedText.set(statuses.includes('invalid') || statuses.includes('failed'));
    },
  };
}

export const [DraftTrackerContext, useDraftTracker] =
  createRequiredContext<DraftTracker>('DraftTrackerContext');
