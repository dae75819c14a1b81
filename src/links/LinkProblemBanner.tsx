import type { ReactElement } from 'react';
import { useTranslator } from '../i18n/translator';
import { useObservable } from '../state/useObservable';
import { Banner } from '../ui/Banner';
import { Notice } from '../ui/layout';
import { useCopyText } from '../ui/useCopyText';
import { useLinkOpener } from './linkOpener';

export function LinkProblemBanner(): ReactElement | null {
  const { t } = useTranslator();
  const linkOpener = useLinkOpener();
  const copyText = useCopyText();
  const problem = useObservable(linkOpener.problem);
  if (!problem) return null;

  const isOffline = problem.kind === 'offline';
  const actions = [
    ...(isOffline
      ? [{ label: t('links.tryAnyway'), onPress: () => void linkOpener.openPageAnyway(problem.target) }]
      : []),
    {
      label: t(problem.kind === 'noDialer' ? 'links.copyNumber' : 'links.copyLink'),
      onPress: () => copyText(problem.target),
    },
  ];
  return (
    <Notice>
      <Banner
        tone="warning"
        icon={isOffline ? 'wifi-off' : undefined}
        message={t(`links.${problem.kind}`)}
        actions={actions}
        onDismiss={linkOpener.dismissProblem}
        isAnnounced
      />
    </Notice>
  );
}
