import { useEffect } from 'react';
import { useAdapters } from '../adapters/adapters';

/** Has the screen reader say `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useAdapters();
  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [message, screenReader]);
}
