import { createDevice, waitUntilIdle } from '../../test/startServices';
import { createLinkOpener } from './linkOpener';

const PAGE_URL = 'https://www.canada.ca/en.html';

function createOpener(isConnected: boolean | null) {
  const device = createDevice({}, { isConnected });
  const listOpenedUrls = () => device.recorder.listArguments('linking.openUrl').flat();
  return { device, opener: createLinkOpener(device), listOpenedUrls };
}

test.each([true, null])('opens a page when isConnected is %s', async (isConnected) => {
  const { opener, listOpenedUrls } = createOpener(isConnected);

  await opener.openPage(PAGE_URL);

  expect(listOpenedUrls()).toEqual([PAGE_URL]);
});

test('trusts a fresh connectivity check over the last event', async () => {
  const { device, opener, listOpenedUrls } = createOpener(true);
  device.connectivity.setIsConnected(false);
  device.state.isConnected = true;

  await opener.openPage(PAGE_URL);

  expect(listOpenedUrls()).toEqual([PAGE_URL]);
});

test('reports being offline instead of opening the page', async () => {
  const { opener, listOpenedUrls } = createOpener(false);

  await opener.openPage(PAGE_URL);

  expect(opener.problem.get()).toEqual({ kind: 'offline', target: PAGE_URL });
  expect(listOpenedUrls()).toEqual([]);
});

test('opens the waiting page once when the connection returns', async () => {
  const { device, opener, listOpenedUrls } = createOpener(false);
  await opener.openPage(PAGE_URL);

  device.connectivity.setIsConnected(true);
  device.connectivity.setIsConnected(true);
  await waitUntilIdle();

  expect(listOpenedUrls()).toEqual([PAGE_URL]);
});

test('does not open a dismissed page when the connection returns', async () => {
  const { device, opener, listOpenedUrls } = createOpener(false);
  await opener.openPage(PAGE_URL);

  opener.dismissProblem();
  device.connectivity.setIsConnected(true);
  await waitUntilIdle();

  expect(listOpenedUrls()).toEqual([]);
});

test('does not open the waiting page from the background', async () => {
  const { device, opener, listOpenedUrls } = createOpener(false);
  await opener.openPage(PAGE_URL);

  device.lifecycle.setState('background');
  device.connectivity.setIsConnected(true);
  await waitUntilIdle();

  expect(listOpenedUrls()).toEqual([]);
});

test('offers the URL for copying when no browser opens it', async () => {
  const { device, opener } = createOpener(true);
  device.recorder.failCalls('linking.openUrl');

  await opener.openPage(PAGE_URL);

  expect(opener.problem.get()).toEqual({ kind: 'noBrowser', target: PAGE_URL });
});

test('dials only the digits, also offline', async () => {
  const { opener, listOpenedUrls } = createOpener(false);

  await opener.callNumber('\u20661-800-206-7218\u2069');

  expect(listOpenedUrls()).toEqual(['tel:18002067218']);
});

test('offers the number for copying when no dialer opens it', async () => {
  const { device, opener } = createOpener(true);
  device.recorder.failCalls('linking.openUrl');

  await opener.callNumber('1-800-206-7218');

  expect(opener.problem.get()).toEqual({ kind: 'noDialer', target: '1-800-206-7218' });
});
