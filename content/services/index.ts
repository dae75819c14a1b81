import death from './death.json';
import employmentInsurance from './employment-insurance.json';
import family from './family.json';
import general from './general.json';
import immigration from './immigration.json';
import jobLoss from './job-loss.json';
import moving from './moving.json';
import retirement from './retirement.json';

/** In display order. */
export const services: unknown[] = [
  ...general,
  ...family,
  ...employmentInsurance,
  ...jobLoss,
  ...moving,
  ...immigration,
  ...retirement,
  ...death,
];
