import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';

import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ProfileCard } from '@/components/profile/profile-card';
import { NotificationSettings } from '@/components/settings/notification-settings';
import { CardList } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { appVersion, config } from '@/constants/config';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useSignOut } from '@/hooks/use-sign-out';
import { useCurrentUser } from '@/providers/user-context';
import { openLink } from '@/utils/navigation';

export function SettingsScreen() {
  const { role } = useCurrentUser();
  const signOut = useSignOut();
  const signOutSheet = useDisclosure();
  return (
    <Screen title="Settings">
      <ScrollContent>
        {/* Staff have no More tab, which is where customers find their profile. */}
        {role === 'staff' && <ProfileCard />}
        <NotificationSettings />
        <Section title="About">
          <CardList>
            <ListRow
              title="Terms of use"
              icon={ScrollText}
              onPress={() => openLink(config.termsUrl)}
            />
            <ListRow
              title="Privacy policy"
              icon={ShieldCheck}
              onPress={() => openLink(config.privacyUrl)}
            />
          </CardList>
        </Section>
        <Section title="Account">
          <CardList>
            <ListRow title="Sign out" icon={LogOut} tone="neutral" onPress={signOutSheet.open} />
            <ListRow
              title="Delete account"
              icon={Trash}
              tone="danger"
              onPress={() => router.push('/delete-account')}
            />
          </CardList>
        </Section>
        <Text variant="caption" color="textSecondary" isCentered>
          Fareej {appVersion}
        </Text>
      </ScrollContent>
      <ConfirmSheet
        {...signOutSheet.sheetProps}
        title="Sign out?"
        message="Notifications stop, and anything saved on this phone is removed, including drafts."
        confirmLabel="Yes, sign out"
        isDestructive
        worksOffline
        onConfirm={signOut}
      />
    </Screen>
  );
}
