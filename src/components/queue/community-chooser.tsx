import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useStaffCommunities } from '@/queries/use-communities';

const ALL_LABEL = 'All my communities';

interface CommunityChooserProps {
  /** Undefined means all communities. */
  value: string | undefined;
  onChange: (communityId: string | undefined) => void;
}

/** The header's subtitle. It is a chooser only for staff of several communities. */
export function CommunityChooser({ value, onChange }: CommunityChooserProps) {
  const communities = useStaffCommunities().data;
  const sheet = useDisclosure();

  if (!communities || (communities.length < 2 && value === undefined)) {
    return (
      <Text variant="small" color="textOnDarkSecondary">
        {communities ? (communities[0]?.name ?? 'No community assigned to you yet') : ALL_LABEL}
      </Text>
    );
  }
  const label = communities.find(({ id }) => id === value)?.name ?? 'Choose a community';
  const shownLabel = value === undefined ? ALL_LABEL : label;
  return (
    <>
      <Touchable label={`Community, ${shownLabel}`} style={styles.button} onPress={sheet.open}>
        <Text variant="small" color="textOnDarkSecondary" numberOfLines={1}>
          {shownLabel}
        </Text>
        <Icon icon={ChevronDown} size="small" color="textOnDarkSecondary" />
      </Touchable>
      <OptionSheet
        {...sheet.sheetProps}
        title="Community"
        options={[
          { value: undefined, label: ALL_LABEL },
          ...communities.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target that takes one line of the layout.
  button: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
