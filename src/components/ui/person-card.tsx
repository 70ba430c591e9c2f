import type { Person } from '@/api/generated';
import { Avatar } from '@/components/ui/avatar';
import { CallButton } from '@/components/ui/call-button';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { formatMobile } from '@/utils/mobile';
import { joinParts } from '@/utils/text';

interface PersonCardProps {
  person: Pick<Person, 'fullName' | 'mobile'>;
  /** Follows the mobile number, such as a unit code or a nationality. */
  caption?: string;
}

/** A customer as staff see them, with a button to call. */
export function PersonCard({ person, caption }: PersonCardProps) {
  return (
    <CardList>
      <ListRow
        leading={<Avatar name={person.fullName} />}
        title={person.fullName}
        subtitle={joinParts(formatMobile(person.mobile), caption)}
        trailing={<CallButton person={person} />}
      />
    </CardList>
  );
}
