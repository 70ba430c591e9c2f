import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { StateViewProps } from '@/components/ui/state-view';

/** The empty state of a screen that needs a lease. `message` says what the lease would unlock. */
export function buildNoLeaseState(message: string): StateViewProps {
  return {
    icon: KeyRound,
    title: 'No home with us yet',
    message,
    action: { label: 'Find a home', onPress: () => router.push('/units') },
  };
}
