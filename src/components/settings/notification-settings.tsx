import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { Linking } from 'react-native';

import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useIsOnline } from '@/hooks/use-device-status';
import { useCurrentUser } from '@/providers/user-context';
import { useUpdateProfile } from '@/queries/use-account';
import { usePushPermission, useRequestPushPermission } from '@/queries/use-push';
import { showError } from '@/utils/feedback';

const PERMISSION_DESCRIPTIONS = {
  granted: "Change this in your phone's settings",
  denied: "Allow them in your phone's settings",
  undetermined: 'Turn on to hear about replies and decisions',
};

export function NotificationSettings() {
  const { role } = useCurrentUser();
  return (
    <Section title="Notifications">
      <CardList>
        <PermissionRow />
        {role !== 'staff' && <NewPostsRow />}
      </CardList>
    </Section>
  );
}

function PermissionRow() {
  const permission = usePushPermission() ?? 'undetermined';
  const request = useRequestPushPermission();
  const isGranted = permission === 'granted';
  const stateLabel = isGranted ? 'On' : 'Off';
  const tone = isGranted ? 'success' : 'warning';

  function changePermission() {
    // Once the system's prompt has been answered, only the phone's settings can change it.
    if (permission === 'undetermined') request.mutate();
    else void Linking.openSettings();
  }

  return (
    <ListRow
      title="On this phone"
      subtitle={PERMISSION_DESCRIPTIONS[permission]}
      icon={isGranted ? Bell : BellOff}
      tone={tone}
      trailing={<Pill label={stateLabel} tone={tone} />}
      trailingLabel={stateLabel}
      hasChevron={false}
      onPress={changePermission}
    />
  );
}

function NewPostsRow() {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const update = useUpdateProfile();
  const isMuted = update.isPending ? update.variables.isNewsMuted : user.isNewsMuted;
  return (
    <SwitchRow
      title="New posts"
      subtitle="You'll always hear about events you're going to"
      icon={Megaphone}
      value={!isMuted}
      isDisabled={!isOnline || update.isPending}
      onChange={(isOn) => update.mutate({ isNewsMuted: !isOn }, { onError: showError })}
    />
  );
}
