import type { ReactElement } from 'react';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { useSourceLink } from './useSourceLink';

/** A row that opens an official page. */
export function SourceRow({ sourceId, title }: { sourceId: string; title: string }): ReactElement {
  const { host, languageLabel, openPage } = useSourceLink(sourceId);
  const subtitle = languageLabel === undefined ? host : `${host} · ${languageLabel}`;
  return (
    <Row
      role="link"
      title={title}
      subtitle={subtitle}
      trailing={<Icon name="arrow-up-right" />}
      onPress={openPage}
    />
  );
}
