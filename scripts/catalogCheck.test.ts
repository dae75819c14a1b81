import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { Phone, Source } from '../src/catalog/schema';
import { checkCatalog, createReport } from './catalogCheck';

const OPTIONS = { concurrency: 2, timeoutMs: 10_000 };

let server: Server;
let origin: string;
let requestCount: number;
let activeRequestCount: number;
let maxActiveRequestCount: number;

function handleRequest(request: IncomingMessage, response: ServerResponse): void {
  requestCount += 1;
  switch (request.url?.split('?')[0]) {
    case '/en':
      response.end('<p>Call 1-800-555-0101</p>');
      break;
    case '/fr':
      response.end('<p>1&nbsp;800&nbsp;555-0102, ATS 1&nbsp;800&nbsp;555-0103</p>');
      break;
    case '/moved':
      response.writeHead(301, { location: '/en' }).end();
      break;
    case '/moved-to-missing':
      response.writeHead(302, { location: '/missing' }).end();
      break;
    case '/loop':
      response.writeHead(302, { location: '/loop' }).end();
      break;
    case '/reset':
      request.socket.destroy();
      break;
    case '/no-response':
      break;
    case '/incomplete-body':
      response.write('<p>');
      break;
    case '/delayed':
      activeRequestCount += 1;
      maxActiveRequestCount = Math.max(maxActiveRequestCount, activeRequestCount);
      setTimeout(() => {
        activeRequestCount -= 1;
        response.end();
      }, 50);
      break;
    default:
      response.writeHead(404).end('<p>Not found. Call 1-800-555-0101</p>');
  }
}

function createSource(englishPath: string, frenchPath?: string): Source {
  return {
    id: 'contact',
    siteId: 'site',
    urls: { en: origin + englishPath, fr: frenchPath ? origin + frenchPath : null },
    frenchOnly: false,
    verification: 'storedCopy',
    reviewedAt: '2027-01-11',
  };
}

function createPhone(overrides: Partial<Phone> = {}): Phone {
  return {
    id: 'enquiries',
    label: { en: 'Enquiries', fr: 'Renseignements', es: 'Consultas', ar: 'الاستفسارات' },
    number: '1-800-555-0101',
    frenchNumber: null,
    ttyNumber: null,
    sourceId: 'contact',
    ...overrides,
  };
}

beforeEach(async () => {
  requestCount = 0;
  activeRequestCount = 0;
  maxActiveRequestCount = 0;
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('server has no TCP address');
  origin = `http://127.0.0.1:${address.port}`;
});

afterEach(async () => {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
});

describe('links', () => {
  test.each(['/en', '/en#section'])('accepts the available page %s', async (path) => {
    expect(await checkCatalog({ sources: [createSource(path)], phones: [] }, OPTIONS)).toEqual([]);
  });

  test.each([
    ['/missing', 'HTTP 404'],
    ['/moved-to-missing', 'HTTP 404'],
    ['/loop', expect.stringContaining('redirect count exceeded')],
    ['/reset', expect.stringMatching(/closed|ECONNRESET/)],
  ])('reports the French URL %s as dead', async (path, reason) => {
    const findings = await checkCatalog({ sources: [createSource('/en', path)], phones: [] }, OPTIONS);

    expect(findings).toEqual([{ kind: 'deadLink', sourceId: 'contact', url: origin + path, reason }]);
  });

  test.each(['/no-response', '/incomplete-body'])('reports a timeout on %s', async (path) => {
    const options = { ...OPTIONS, timeoutMs: 100 };

    const findings = await checkCatalog({ sources: [createSource(path)], phones: [] }, options);

    expect(findings).toMatchObject([{ kind: 'deadLink', reason: 'timeout after 100 ms' }]);
  });

  test('reports a redirect with its final URL', async () => {
    const findings = await checkCatalog({ sources: [createSource('/moved')], phones: [] }, OPTIONS);

    expect(findings).toEqual([
      { kind: 'redirectedLink', sourceId: 'contact', url: `${origin}/moved`, finalUrl: `${origin}/en` },
    ]);
  });

  test('requests a shared URL once', async () => {
    await checkCatalog({ sources: [createSource('/en'), createSource('/en')], phones: [] }, OPTIONS);

    expect(requestCount).toBe(1);
  });

  test('limits the requests in flight to the concurrency', async () => {
    const sources = [1, 2, 3, 4, 5, 6].map((index) => createSource(`/delayed?${index}`));

    await checkCatalog({ sources, phones: [] }, OPTIONS);

    expect(maxActiveRequestCount).toBeLessThanOrEqual(2);
  });
});

describe('phones', () => {
  test("accepts a number on either language's page", async () => {
    const phones = [createPhone({ frenchNumber: '1-800-555-0102', ttyNumber: '1-800-555-0103' })];

    expect(await checkCatalog({ sources: [createSource('/en', '/fr')], phones }, OPTIONS)).toEqual([]);
  });

  test.each(['number', 'frenchNumber', 'ttyNumber'])('reports a %s that is on neither page', async (key) => {
    const phones = [createPhone({ [key]: '1-800-555-0199' })];

    const findings = await checkCatalog({ sources: [createSource('/en', '/fr')], phones }, OPTIONS);

    expect(findings).toEqual([
      { kind: 'missingPhoneNumber', sourceId: 'contact', phoneId: 'enquiries', number: '1-800-555-0199' },
    ]);
  });

  test('finds a number on the target of a redirect', async () => {
    const findings = await checkCatalog(
      { sources: [createSource('/moved')], phones: [createPhone()] },
      OPTIONS,
    );

    expect(findings.map(({ kind }) => kind)).toEqual(['redirectedLink']);
  });

  test('ignores a number on an error page', async () => {
    const findings = await checkCatalog(
      { sources: [createSource('/missing')], phones: [createPhone()] },
      OPTIONS,
    );

    expect(findings.map(({ kind }) => kind)).toEqual(['deadLink', 'missingPhoneNumber']);
  });
});

describe('createReport', () => {
  test('has exit code 0 with no finding', () => {
    expect(createReport([])).toEqual({ text: 'Findings: 0', exitCode: 0 });
  });

  test('has exit code 1 and one line for each finding', () => {
    const report = createReport([
      { kind: 'deadLink', sourceId: 'contact', url: '/missing', reason: 'HTTP 404' },
      { kind: 'redirectedLink', sourceId: 'contact', url: '/moved', finalUrl: '/en' },
      { kind: 'missingPhoneNumber', sourceId: 'contact', phoneId: 'enquiries', number: '811' },
    ]);

    expect(report).toEqual({
      text: [
        'Dead link in source contact: /missing (HTTP 404)',
        'Redirected link in source contact: /moved -> /en',
        'Missing number in phone enquiries: 811 is on no page of source contact',
        'Findings: 3',
      ].join('\n'),
      exitCode: 1,
    });
  });
});
