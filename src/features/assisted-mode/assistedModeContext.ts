import { createContext } from 'react';
import type { AssistedMode } from './createAssistedMode';

/** Null where the platform or the build has no page reader. */
export const AssistedModeContext = createContext<AssistedMode | null>(null);
