import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import House from 'lucide-react-native/icons/house';

import type { StateViewProps } from '@/components/ui/state-view';
import type { PartialUnitDetail } from '@/queries/use-units';

const VIEW_APPLICATION = { label: 'View application', onPress: () => router.dismissTo('/') };

/** Returns why the user cannot apply for the unit and what to do instead, or null if they can. */
export function findApplicationBlocker({
  unit,
  openApplication,
  isAvailable = true,
}: PartialUnitDetail): Required<StateViewProps> | null {
  if (openApplication?.unit.id === unit.id) {
    return {
      icon: FileClock,
      tone: 'success',
      title: "You've applied for this home",
      message: "It's reserved for you. Follow your application on Home.",
      action: VIEW_APPLICATION,
    };
  }
  if (!isAvailable) {
    return {
      icon: House,
      tone: 'warning',
      title: 'This home has been taken',
      message: `${unit.code} is no longer available to rent.`,
      action: { label: 'See other homes', onPress: () => router.dismissTo('/units') },
    };
  }
  if (openApplication) {
    return {
      icon: FileClock,
      tone: 'info',
      title: `You've already applied for ${openApplication.unit.code}`,
      message: 'You can have one application open at a time.',
      action: VIEW_APPLICATION,
    };
  }
  return null;
}
