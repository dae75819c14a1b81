import afterADeath from './after-a-death.json';
import answeringALetter from './answering-a-letter.json';
import canadaChildBenefit from './canada-child-benefit.json';
import childWithADisability from './child-with-a-disability.json';
import childcare from './childcare.json';
import citizenship from './citizenship.json';
import csqToPermanentResidence from './csq-to-permanent-residence.json';
import declaringABirth from './declaring-a-birth.json';
import dentalCare from './dental-care.json';
import educationSavings from './education-savings.json';
import eiApplying from './ei-applying.json';
import eiContesting from './ei-contesting.json';
import eiOverpayments from './ei-overpayments.json';
import eiReporting from './ei-reporting.json';
import eiScams from './ei-scams.json';
import eiSicknessAndCaregiving from './ei-sickness-and-caregiving.json';
import eiTravelAndJobSearch from './ei-travel-and-job-search.json';
import familyAllowance from './family-allowance.json';
import firstTaxesAndRights from './first-taxes-and-rights.json';
import firstWeeks from './first-weeks.json';
import lawCitizenship from './law-citizenship.json';
import lawEmploymentInsurance from './law-employment-insurance.json';
import lawImmigration from './law-immigration.json';
import lawIncomeTax from './law-income-tax.json';
import lawOfficialLanguages from './law-official-languages.json';
import lawPrivacy from './law-privacy.json';
import losingAJob from './losing-a-job.json';
import movingAndLease from './moving-and-lease.json';
import parentalInsurance from './parental-insurance.json';
import peq from './peq.json';
import permitExpiring from './permit-expiring.json';
import prCard from './pr-card.json';
import pstq from './pstq.json';
import renewingDocuments from './renewing-documents.json';
import representativesAndFraud from './representatives-and-fraud.json';
import retirementPensions from './retirement-pensions.json';
import separation from './separation.json';
import solidarityAndFederalCredits from './solidarity-and-federal-credits.json';
import yearlyTaxReturns from './yearly-tax-returns.json';

/** In display order. */
export const guides: unknown[] = [
  canadaChildBenefit,
  familyAllowance,
  parentalInsurance,
  declaringABirth,
  childcare,
  solidarityAndFederalCredits,
  yearlyTaxReturns,
  childWithADisability,
  educationSavings,
  dentalCare,
  separation,
  permitExpiring,
  firstWeeks,
  pstq,
  peq,
  csqToPermanentResidence,
  prCard,
  firstTaxesAndRights,
  representativesAndFraud,
  citizenship,
  eiApplying,
  eiReporting,
  eiTravelAndJobSearch,
  eiSicknessAndCaregiving,
  eiContesting,
  eiOverpayments,
  eiScams,
  answeringALetter,
  renewingDocuments,
  movingAndLease,
  losingAJob,
  retirementPensions,
  afterADeath,
  lawEmploymentInsurance,
  lawImmigration,
  lawCitizenship,
  lawIncomeTax,
  lawPrivacy,
  lawOfficialLanguages,
];
