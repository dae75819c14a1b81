import { type ReactElement, useMemo } from 'react';
import { useCatalog } from '../../catalog/hooks';
import { getSourcePage } from '../../catalog/lookup';
import type { Catalog } from '../../catalog/schema';
import { getOfficialLanguage, type Language } from '../../domain/language';
import { isolateLeftToRight } from '../../i18n/bidi';
import { useTranslator } from '../../i18n/translator';
import { useLinkOpener } from '../../links/linkOpener';
import { GroupedList } from '../../ui/GroupedList';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { ScreenFrame } from '../../ui/Screen';
import { Text } from '../../ui/Text';

interface SiteSummary {
  id: string;
  name: string;
  hosts: string[];
  pageCount: number;
  /** The shortest cited URL, which is the nearest to the site's home page. */
  url: string;
}

function summarizeSites({ sites, sources }: Catalog, language: Language): SiteSummary[] {
  return sites
    .flatMap(({ id, name }) => {
      const pages = sources
        .filter(({ siteId }) => siteId === id)
        .map((source) => getSourcePage(source, language))
        .sort((left, right) => left.url.length - right.url.length);
      const hosts = [...new Set(pages.map(({ host }) => host))];
      return pages[0]
        ? [
            {
              id,
              name: name[getOfficialLanguage(language)],
              hosts,
              pageCount: pages.length,
              url: pages[0].url,
            },
          ]
        : [];
    })
    .sort((left, right) => right.pageCount - left.pageCount);
}

export function SourcesScreen(): ReactElement {
  const { t, language, direction } = useTranslator();
  const catalog = useCatalog();
  const linkOpener = useLinkOpener();
  const groups = useMemo(() => [{ items: summarizeSites(catalog, language) }], [catalog, language]);

  return (
    <ScreenFrame>
      <GroupedList
        groups={groups}
        header={
          <Text variant="secondary" color="textMuted">
            {t('sources.introduction')}
          </Text>
        }
        renderItem={({ name, hosts, pageCount, url }) => (
          <Row
            role="link"
            title={name}
            subtitle={[
              ...hosts.map((host) => isolateLeftToRight(host, direction)),
              t('sources.pageCount', { count: pageCount }),
            ].join(' · ')}
            trailing={<Icon name="arrow-up-right" />}
            onPress={() => void linkOpener.openPage(url)}
          />
        )}
      />
    </ScreenFrame>
  );
}
