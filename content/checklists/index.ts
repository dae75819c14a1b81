import arriving from './arriving.json';
import death from './death.json';
import jobLoss from './job-loss.json';
import moving from './moving.json';
import newBaby from './new-baby.json';
import retirement from './retirement.json';

/** In display order. */
export const checklists: unknown[] = [newBaby, jobLoss, moving, arriving, retirement, death];
