import type { DateCategory } from '../../domain/trackedDate';
import type { Tone } from '../../ui/theme';
import type { GuideTopic, LifeEventId } from '../schema';

export const TOPIC_TONES: Record<GuideTopic, Tone> = {
  family: 'family',
  immigration: 'immigration',
  employmentInsurance: 'primary',
  everyday: 'document',
  laws: 'other',
};

export const LIFE_EVENT_TONES: Record<LifeEventId, Tone> = {
  newBaby: 'family',
  jobLoss: 'primary',
  moving: 'document',
  arriving: 'immigration',
  retirement: 'primary',
  death: 'other',
  general: 'other',
};

export const CATEGORY_TONES: Record<DateCategory, Tone> = {
  ei: 'primary',
  family: 'family',
  immigration: 'immigration',
  document: 'document',
  other: 'other',
};
