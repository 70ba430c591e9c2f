import MapPin from 'lucide-react-native/icons/map-pin';

import { Chip } from '@/components/ui/chip';
import { buildNamedOptions } from '@/components/ui/option';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useStaffCommunities } from '@/queries/use-communities';

interface CommunityFilterChipProps {
  /** Undefined means all communities. */
  value: string | undefined;
  onChange: (communityId: string | undefined) => void;
}

/** Filters a staff list by community. Staff of one community see nothing. */
export function CommunityFilterChip({ value, onChange }: CommunityFilterChipProps) {
  const communities = useStaffCommunities().data ?? [];
  const sheet = useDisclosure();
  if (communities.length < 2) return null;

  return (
    <>
      <Chip
        role="button"
        icon={MapPin}
        label={communities.find(({ id }) => id === value)?.name ?? 'All communities'}
        isSelected={value !== undefined}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.sheetProps}
        title="Community"
        options={[
          { value: undefined, label: 'All communities' },
          ...buildNamedOptions(communities),
        ]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
