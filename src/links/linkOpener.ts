import type { Adapters } from '../adapters/adapters';
import { createRequiredContext } from '../state/createRequiredContext';
import { createObservable, type Observable } from '../state/observable';

/** `target` is the URL or the phone number, for copying. */
interface LinkProblem {
  kind: 'offline' | 'noBrowser' | 'noDialer';
  target: string;
}

export interface LinkOpener {
  problem: Observable<LinkProblem | null>;
  /** Opens `url` now, or when the connection returns unless `dismissProblem` is called first. */
  openPage: (url: string) => Promise<void>;
  openPageAnyway: (url: string) => Promise<void>;
  callNumber: (phoneNumber: string) => Promise<void>;
  dismissProblem: () => void;
}

export function createLinkOpener({
  linking,
  connectivity,
  lifecycle,
}: Pick<Adapters, 'linking' | 'connectivity' | 'lifecycle'>): LinkOpener {
  const problem = createObservable<LinkProblem | null>(null);

  // canOpenURL is not asked first: it reports false for handlers that package visibility hides.
  async function openUrl(url: string, problemOnFailure: LinkProblem): Promise<void> {
    problem.set(null);
    await linking.openUrl(url).catch(() => problem.set(problemOnFailure));
  }

  const openPageAnyway = (url: string): Promise<void> => openUrl(url, { kind: 'noBrowser', target: url });
  const fetchIsOffline = async (): Promise<boolean> =>
    (await connectivity.fetchIsConnected().catch(() => null)) === false;

  async function openWaitingPage(): Promise<void> {
    const waitingPage = problem.get();
    if (waitingPage?.kind !== 'offline' || lifecycle.getState() !== 'active') return;
    if (!(await fetchIsOffline()) && problem.get() === waitingPage) await openPageAnyway(waitingPage.target);
  }

  connectivity.subscribe((isConnected) => {
    if (isConnected !== false) void openWaitingPage();
  });
  lifecycle.subscribe(() => void openWaitingPage());

  return {
    problem,
    openPageAnyway,
    openPage: async (url) =>
      (await fetchIsOffline()) ? problem.set({ kind: 'offline', target: url }) : openPageAnyway(url),
    callNumber: (phoneNumber) =>
      openUrl(`tel:${phoneNumber.replace(/\D/g, '')}`, { kind: 'noDialer', target: phoneNumber }),
    dismissProblem: () => problem.set(null),
  };
}

export const [LinkOpenerContext, useLinkOpener] = createRequiredContext<LinkOpener>('LinkOpenerContext');
