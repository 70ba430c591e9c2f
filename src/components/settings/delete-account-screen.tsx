import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { QueryState } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { DeletionBlockers } from '@/components/settings/deletion-blockers';
import { WriteButton } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';
import { StateView } from '@/components/ui/state-view';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useSignOut } from '@/hooks/use-sign-out';
import { useCurrentUser } from '@/providers/user-context';
import { useDeleteAccount, useDeletionCheck } from '@/queries/use-account-deletion';
import { showSuccess } from '@/utils/feedback';

const CUSTOMER_CONSEQUENCES = {
  erased: 'Your profile, documents, photos, requests, enquiries and bookings.',
  kept: 'Past leases and payments, for our accounts. Save any receipts you need first.',
};

const STAFF_CONSEQUENCES = {
  erased: 'Your profile and your access to every community.',
  kept: 'Your posts, replies and decisions.',
};

export function DeleteAccountScreen() {
  const query = useDeletionCheck();
  const deletion = useDeleteAccount();
  const signOut = useSignOut();
  const confirmSheet = useDisclosure();

  async function deleteAccount() {
    await deletion.mutateAsync();
    showSuccess('Your account has been deleted');
    await signOut();
  }

  const footer = query.data?.blockers.length === 0 && (
    <WriteButton label="Delete my account" variant="danger" onPress={confirmSheet.open} />
  );

  return (
    <Screen title="Delete account" query={query} footer={footer}>
      <QueryState query={query} subject="your account">
        {({ blockers }) => (
          <ScrollContent query={query}>
            {blockers.length === 0 ? (
              <Consequences />
            ) : (
              <Column>
                <StateView
                  icon={Hourglass}
                  tone="warning"
                  title="Not just yet"
                  message="You can delete your account once everything below is done."
                />
                <DeletionBlockers blockers={blockers} />
              </Column>
            )}
          </ScrollContent>
        )}
      </QueryState>
      <ConfirmSheet
        {...confirmSheet.sheetProps}
        title="Delete your account?"
        message="Your personal data is erased straight away. This can't be undone."
        confirmLabel="Yes, delete it"
        cancelLabel="Keep my account"
        isDestructive
        onConfirm={deleteAccount}
      />
    </Screen>
  );
}

function Consequences() {
  const { role } = useCurrentUser();
  const { erased, kept } = role === 'staff' ? STAFF_CONSEQUENCES : CUSTOMER_CONSEQUENCES;
  return (
    <>
      <StateView
        icon={UserRoundX}
        tone="danger"
        title="Sorry to see you go"
        message="Deleting is permanent. If you sign in again, you'll start with a new account."
      />
      <CardList>
        <ListRow title="Erased" subtitle={erased} icon={Eraser} tone="danger" />
        <ListRow title="Kept without your name" subtitle={kept} icon={Archive} tone="neutral" />
      </CardList>
    </>
  );
}
