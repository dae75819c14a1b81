import { type ReactElement, useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { ErrorBoundary } from '../../ui/ErrorBoundary';

/** The ad slot, collapsed while the device is offline and after a failure. */
export function AdBanner(): ReactElement | null {
  const { AdSlot, connectivity } = useAdapters();
  const [isConnected, setIsConnected] = useState<boolean | null>(null);

  useEffect(() => {
    connectivity.fetchIsConnected().then(setIsConnected, () => setIsConnected(null));
    return connectivity.subscribe(setIsConnected);
  }, [connectivity]);

  if (isConnected === false) return null;
  return (
    <ErrorBoundary renderFallback={() => null}>
      <AdSlot isPersonalized={false} />
    </ErrorBoundary>
  );
}
