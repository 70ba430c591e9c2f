import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import type { Community } from '@/api/generated';
import { QueryScreen } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { StateView } from '@/components/ui/state-view';
import { useStaffCommunities } from '@/queries/use-communities';
import { goBack } from '@/utils/navigation';

interface StaffCommunitiesScreenProps {
  title: string;
  children: (communities: Community[]) => ReactNode;
}

/** Renders `children` once the staff member's communities have loaded, if there are any. */
export function StaffCommunitiesScreen({ title, children }: StaffCommunitiesScreenProps) {
  const query = useStaffCommunities();
  return (
    <QueryScreen title={title} query={query} subject="your communities">
      {(communities) =>
        communities.length > 0 ? (
          children(communities)
        ) : (
          <Screen title={title}>
            <StateView
              icon={MapPinOff}
              title="You have no community yet"
              message="Ask an administrator to assign you to one."
              action={{ label: 'Go back', variant: 'secondary', onPress: goBack }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
