import { getEntry } from '../src/catalog/lookup';
import type { Catalog, Phone, Source } from '../src/catalog/schema';
import { containsPhoneNumber } from './pagePhoneNumbers';

export interface CheckOptions {
  /** The maximum number of requests in flight. */
  concurrency: number;
  /** Applies to each URL, including its redirects and its body. */
  timeoutMs: number;
}

export type Finding =
  | { kind: 'deadLink'; sourceId: string; url: string; reason: string }
  | { kind: 'redirectedLink'; sourceId: string; url: string; finalUrl: string }
  | { kind: 'missingPhoneNumber'; sourceId: string; phoneId: string; number: string };

type Page =
  { isAvailable: true; html: string; finalUrl: string | null } | { isAvailable: false; reason: string };

type PagesByUrl = Map<string, Page>;

function listUrls({ urls }: Source): string[] {
  return [...new Set([urls.en, urls.fr])].filter((url) => url !== null);
}

/** `fetch` reports every network failure as "fetch failed" and puts the reason in `cause`. */
function describeError(error: unknown): string {
  const hasCause = typeof error === 'object' && error !== null && 'cause' in error;
  return String(hasCause ? error.cause : error);
}

async function fetchPage(url: string, timeoutMs: number): Promise<Page> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { signal });
    const html = await response.text();
    if (!response.ok) return { isAvailable: false, reason: `HTTP ${response.status}` };
    return { isAvailable: true, html, finalUrl: response.redirected ? response.url : null };
  } catch (error) {
    return {
      isAvailable: false,
      reason: signal.aborted ? `timeout after ${timeoutMs} ms` : describeError(error),
    };
  }
}

async function fetchPages(urls: string[], { concurrency, timeoutMs }: CheckOptions): Promise<PagesByUrl> {
  const pages: PagesByUrl = new Map();
  // The workers share one iterator, so each distinct URL is requested once.
  const pendingUrls = new Set(urls).values();
  const runWorker = async (): Promise<void> => {
    for (const url of pendingUrls) pages.set(url, await fetchPage(url, timeoutMs));
  };
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  return pages;
}

function checkLinks(source: Source, pages: PagesByUrl): Finding[] {
  return listUrls(source).flatMap((url): Finding[] => {
    const page = pages.get(url);
    if (page?.isAvailable === false)
      return [{ kind: 'deadLink', sourceId: source.id, url, reason: page.reason }];
    return page?.finalUrl
      ? [{ kind: 'redirectedLink', sourceId: source.id, url, finalUrl: page.finalUrl }]
      : [];
  });
}

function checkPhone(phone: Phone, source: Source, pages: PagesByUrl): Finding[] {
  const sourcePages = listUrls(source).map((url) => pages.get(url));
  return [phone.number, phone.frenchNumber, phone.ttyNumber]
    .filter((number) => number !== null)
    .filter(
      (number) => !sourcePages.some((page) => page?.isAvailable && containsPhoneNumber(page.html, number)),
    )
    .map((number) => ({ kind: 'missingPhoneNumber', sourceId: source.id, phoneId: phone.id, number }));
}

/** Requests every source URL and returns the link findings, then the phone findings, in catalog order. */
export async function checkCatalog(
  { sources, phones }: Pick<Catalog, 'sources' | 'phones'>,
  options: CheckOptions,
): Promise<Finding[]> {
  const pages = await fetchPages(sources.flatMap(listUrls), options);
  return [
    ...sources.flatMap((source) => checkLinks(source, pages)),
    ...phones.flatMap((phone) => checkPhone(phone, getEntry(sources, phone.sourceId), pages)),
  ];
}

function formatFinding(finding: Finding): string {
  switch (finding.kind) {
    case 'deadLink':
      return `Dead link in source ${finding.sourceId}: ${finding.url} (${finding.reason})`;
    case 'redirectedLink':
      return `Redirected link in source ${finding.sourceId}: ${finding.url} -> ${finding.finalUrl}`;
    case 'missingPhoneNumber':
      return `Missing number in phone ${finding.phoneId}: ${finding.number} is on no page of source ${finding.sourceId}`;
  }
}

export function createReport(findings: Finding[]): { text: string; exitCode: number } {
  return {
    text: [...findings.map(formatFinding), `Findings: ${findings.length}`].join('\n'),
    exitCode: findings.length > 0 ? 1 : 0,
  };
}
