import { useNavigation } from 'expo-router';

import { goBack } from '@/utils/navigation';

/**
 * Returns `goBack` for use after a write. It does nothing if the user left during the request,
 * when `goBack` would close another screen.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
