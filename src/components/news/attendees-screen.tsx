import Users from 'lucide-react-native/icons/users';

import { PagedList } from '@/components/layout/paged-list';
import { Screen } from '@/components/layout/screen';
import { POST_NOT_FOUND } from '@/components/news/post-layout';
import { Avatar } from '@/components/ui/avatar';
import { CallButton } from '@/components/ui/call-button';
import { ListRow } from '@/components/ui/list-row';
import { useRouteId } from '@/hooks/use-route-id';
import { useAttendees } from '@/queries/use-staff-announcements';
import { formatMobile } from '@/utils/mobile';
import { goBack } from '@/utils/navigation';

export function AttendeesScreen() {
  const query = useAttendees(useRouteId());
  return (
    <Screen title="Who's going" query={query}>
      <PagedList
        query={query}
        subject="the guest list"
        notFound={POST_NOT_FOUND}
        isGrouped
        empty={{
          icon: Users,
          tone: 'accent',
          title: 'No one yet',
          message: "Residents appear here when they say they're going.",
          action: { label: 'Back to the event', variant: 'secondary', onPress: goBack },
        }}
        renderRow={({ user }) => (
          <ListRow
            leading={<Avatar name={user.fullName} />}
            title={user.fullName}
            subtitle={formatMobile(user.mobile)}
            trailing={<CallButton person={user} />}
          />
        )}
      />
    </Screen>
  );
}
