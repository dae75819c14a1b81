import { createRequiredContext } from '../state/createRequiredContext';
import type { ReminderService } from './createReminderService';

export const [RemindersContext, useReminders] = createRequiredContext<ReminderService>('RemindersContext');
