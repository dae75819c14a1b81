import { expect } from '@playwright/test';
import { getEntry } from '../../src/catalog/lookup';
import { catalog } from '../support/catalog';
import { test } from '../support/fixtures';
import { openHubRow, openTemplate, saveDate, tapFirstPhoneNumber } from '../support/steps';

for (const scenario of ['empty', 'typical']) {
  test.describe(`from Home in the ${scenario} scenario`, () => {
    test.beforeEach(({ app }) => app.launch({ scenario }));

    test('adding a date from a template takes at most 6 taps', async ({ app }) => {
      await openTemplate(app, 'pr-card');
      await saveDate(app, '2027-09-30');

      await app.expectText(app.t('dates.savedWithRenewal'));
      expect(app.tapCount).toBeLessThanOrEqual(6);
    });

    test('opening the reporting page takes at most 2 taps', async ({ app }) => {
      await openHubRow(app, app.t('reports.openPage'));

      await expect
        .poll(() => app.listCallArguments('linking.openUrl'))
        .toEqual(['https://www.canada.ca/en/services/benefits/ei/employment-insurance-reporting.html']);
      expect(app.tapCount).toBeLessThanOrEqual(2);
    });

    test('calling an agency takes at most 4 taps', async ({ app }) => {
      await app.tap(app.t('services.title'));
      await app.tap(getEntry(catalog.lifeEvents, 'arriving').name.en, 'checkbox');
      await app.tapListRow(getEntry(catalog.services, 'ircc-support').name.en);
      await tapFirstPhoneNumber(app);

      await expect.poll(() => app.listCallArguments('linking.openUrl')).toEqual(['tel:18882422100']);
      expect(app.tapCount).toBeLessThanOrEqual(4);
    });
  });
}
