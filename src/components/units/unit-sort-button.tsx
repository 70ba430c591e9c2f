import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import type { ListUnitsSort } from '@/api/generated';
import { Icon } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';

const SORT_OPTIONS = [
  { value: 'lowest_rent', label: 'Lowest rent' },
  { value: 'highest_rent', label: 'Highest rent' },
  { value: 'largest', label: 'Largest' },
  { value: 'soonest', label: 'Available soonest' },
] as const;

interface UnitSortButtonProps {
  value: ListUnitsSort;
  onChange: (sort: ListUnitsSort) => void;
}

export function UnitSortButton({ value, onChange }: UnitSortButtonProps) {
  const sheet = useDisclosure();
  const label = SORT_OPTIONS.find((option) => option.value === value)?.label;
  return (
    <>
      <Touchable label={`Sort by, ${label}`} style={styles.button} onPress={sheet.open}>
        <Text variant="small" color="textSecondary">
          {label}
        </Text>
        <Icon icon={ChevronDown} size="small" color="textSecondary" />
      </Touchable>
      <OptionSheet
        {...sheet.sheetProps}
        title="Sort by"
        options={SORT_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target that takes one line of the layout.
  button: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
