import { getOfficialLanguage } from '../../domain/language';
import { isolateLeftToRight } from '../../i18n/bidi';
import { useTranslator } from '../../i18n/translator';
import { useLinkOpener } from '../../links/linkOpener';
import { useCatalog } from '../hooks';
import { getEntry, getSourcePage } from '../lookup';

export interface SourceLink {
  siteName: string;
  pageTitle: string | undefined;
  /** Isolated for display. */
  host: string;
  reviewLabel: string;
  isUnchecked: boolean;
  /** Says which language the page opens in, when that is not the reader's. */
  languageLabel: string | undefined;
  openPage: () => void;
}

export function useSourceLink(sourceId: string): SourceLink {
  const { t, language, direction, formatFullDate } = useTranslator();
  const catalog = useCatalog();
  const linkOpener = useLinkOpener();
  const source = getEntry(catalog.sources, sourceId);
  const { url, host, pageLanguage } = getSourcePage(source, language);
  const languageLabel = source.frenchOnly ? t('sources.frenchOnly') : t(`sources.opensIn.${pageLanguage}`);

  return {
    siteName: getEntry(catalog.sites, source.siteId).name[getOfficialLanguage(language)],
    pageTitle: source.title?.[language],
    host: isolateLeftToRight(host, direction),
    reviewLabel: t(`sources.verification.${source.verification}`, {
      date: formatFullDate(source.reviewedAt),
    }),
    isUnchecked: source.verification === 'none',
    languageLabel: pageLanguage === language ? undefined : languageLabel,
    openPage: () => void linkOpener.openPage(url),
  };
}
