import { testEachState } from './states';
import { expectValidLayout } from './support/layoutChecks';

testEachState(({ page }) => expectValidLayout(page));
