import { randomUUID } from 'expo-crypto';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { create } from 'zustand';

import type { SignInProvider } from '@/adapters/sign-in-provider';
import { Avatar } from '@/components/ui/avatar';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

import { devClient } from './dev-client';

interface DemoAccount {
  subject: string;
  fullName: string;
  description: string;
}

interface Chooser {
  accounts: DemoAccount[];
  chooseSubject: ((subject: string | null) => void) | null;
}

const useChooser = create<Chooser>(() => ({ accounts: [], chooseSubject: null }));

/** Asks which demo account to use, and gets its ID token from the fake issuer. */
export const fakeSignInProvider: SignInProvider = {
  async requestIdToken({ nonce }) {
    const { accounts } = (await devClient.get<{ accounts: DemoAccount[] }>('/accounts')).data;
    const subject = await new Promise<string | null>((chooseSubject) =>
      useChooser.setState({ accounts, chooseSubject }),
    );
    useChooser.setState({ chooseSubject: null });
    if (!subject) return null;
    const response = await devClient.post<{ idToken: string }>('/oidc/token', { subject, nonce });
    return response.data.idToken;
  },
};

export function AccountChooser() {
  const { accounts, chooseSubject } = useChooser();
  return (
    <Sheet
      isOpen={chooseSubject !== null}
      title="Choose a test account"
      subtitle="Development only"
      onClose={() => chooseSubject?.(null)}
    >
      <CardList>
        <ListRow
          icon={UserPlus}
          tone="success"
          title="New user"
          subtitle="Starts with the name and mobile form"
          onPress={() => chooseSubject?.(randomUUID())}
        />
        {accounts.map(({ subject, fullName, description }) => (
          <ListRow
            key={subject}
            leading={<Avatar name={fullName} />}
            title={fullName}
            subtitle={description}
            onPress={() => chooseSubject?.(subject)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
