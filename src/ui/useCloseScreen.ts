import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

/** Goes back one render after `closeScreen`, so that `isClosing` can lift a discard confirmation first. */
export function useCloseScreen(): { isClosing: boolean; closeScreen: () => void } {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);
  const closeScreen = useCallback(() => setIsClosing(true), []);
  return { isClosing, closeScreen };
}
