import { router } from 'expo-router';

import { Avatar } from '@/components/ui/avatar';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useCurrentUser } from '@/providers/user-context';
import { formatMobile } from '@/utils/mobile';

/** The signed-in user, as a link to Profile. */
export function ProfileCard() {
  const { fullName, mobile } = useCurrentUser();
  return (
    <CardList>
      <ListRow
        leading={<Avatar name={fullName} size="large" />}
        title={fullName}
        subtitle={formatMobile(mobile)}
        trailingLabel="Edit profile"
        onPress={() => router.push('/profile')}
      />
    </CardList>
  );
}
