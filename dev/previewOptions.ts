import { isLanguage, type Language } from '../src/domain/language';

export interface PreviewOptions {
  /** Null starts as a fresh install that keeps its data across reloads. */
  scenario: string | null;
  language: Language | null;
  /** Milliseconds since the epoch. */
  now: number | null;
  platform: 'android' | 'ios';
  textScale: number;
  hasAd: boolean;
}

/** Throws on a value that the preview does not know, so that a typo cannot pass for a state. */
export function parsePreviewOptions(search: string): PreviewOptions {
  const parameters = new URLSearchParams(search);
  const language = parameters.get('language');
  const now = parameters.get('now');
  const platform = parameters.get('platform') ?? 'android';
  const textScale = Number(parameters.get('textScale') ?? 1);
  // A bare date would be read as UTC midnight.
  const nowTime = now === null ? null : Date.parse(now.includes('T') ? now : `${now}T08:00`);

  if (language !== null && !isLanguage(language))
    throw new RangeError(`language must be en, fr, es or ar, received "${language}"`);
  if (platform !== 'android' && platform !== 'ios')
    throw new RangeError(`platform must be android or ios, received "${platform}"`);
  if (Number.isNaN(nowTime))
    throw new RangeError(`now must be YYYY-MM-DD or YYYY-MM-DDTHH:mm, received "${now}"`);
  if (!(textScale > 0))
    throw new RangeError(`textScale must be a positive number, received "${parameters.get('textScale')}"`);
  return {
    scenario: parameters.get('scenario'),
    language,
    now: nowTime,
    platform,
    textScale,
    hasAd: parameters.get('ad') === 'on',
  };
}

export function reloadWithOption(name: string, value: string): void {
  const parameters = new URLSearchParams(window.location.search);
  if (value === '') parameters.delete(name);
  else parameters.set(name, value);
  window.location.search = parameters.toString();
}
