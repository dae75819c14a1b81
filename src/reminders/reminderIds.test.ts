import { getNotificationTarget } from './reminderIds';

test.each([
  ['date:permit:2027-02-10:7', { kind: 'date', dateId: 'permit' }],
  ['report:2027-01-17:-2', { kind: 'report' }],
  ['refill', { kind: 'home' }],
])('a tap on %s opens %j', (id, expectedTarget) => {
  expect(getNotificationTarget(id)).toEqual(expectedTarget);
});
