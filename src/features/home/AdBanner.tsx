import { type ReactElement, useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';

/** The ad slot, hidden while the device is offline. */
export function AdBanner(): ReactElement | null {
  const { AdSlot, connectivity } = useAdapters();
  const [isConnected, setIsConnected] = useState<boolean | null>(null);

  useEffect(() => {
    connectivity.fetchIsConnected().then(setIsConnected, () => setIsConnected(null));
    return connectivity.subscribe(setIsConnected);
  }, [connectivity]);

  return isConnected === false ? null : <AdSlot isPersonalized={false} />;
}
