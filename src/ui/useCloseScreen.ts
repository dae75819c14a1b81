import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Goes back one render after `closeScreen`, so that `isClosing` can lift a discard confirmation first. */
export function useCloseScreen(): { isClosing: boolean; closeScreen: () => void } {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);
  return { isClosing, closeScreen: () => setIsClosing(true) };
}
