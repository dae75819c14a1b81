import { spacing } from './tokens';

const REVEAL_MARGIN = spacing.lg;

export interface Extent {
  top: number;
  height: number;
}

/** Returns the scroll offset nearest to `viewport.top` that shows `target`, or its top when it is too tall. */
export function getRevealOffset(target: Extent, viewport: Extent): number {
  const maxOffset = target.top - REVEAL_MARGIN;
  const minOffset = target.top + target.height + REVEAL_MARGIN - viewport.height;
  return Math.max(0, Math.min(maxOffset, Math.max(minOffset, viewport.top)));
}
