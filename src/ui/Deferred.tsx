import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Renders `children` in the background, after the screen's first paint. For content below the fold. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
