import { StyleSheet } from 'react-native';

import { TicketCategory } from '@/api/generated';
import { TICKET_CATEGORIES } from '@/components/tickets/ticket';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { controlStyles } from '@/components/ui/text-input';
import { Touchable } from '@/components/ui/touchable';
import { colors, spacing } from '@/constants/theme';

interface CategoryGridProps {
  value: TicketCategory | undefined;
  onChange: (category: TicketCategory) => void;
  isInvalid: boolean;
}

export function CategoryGrid({ value, onChange, isInvalid }: CategoryGridProps) {
  return (
    <Row role="radiogroup" aria-label="Category" align="stretch" isWrapping>
      {Object.values(TicketCategory).map((category) => {
        const { label, icon } = TICKET_CATEGORIES[category];
        const isSelected = category === value;
        const color = isSelected ? 'textOnDark' : 'slate';
        return (
          <Touchable
            key={category}
            role="radio"
            label={label}
            aria-checked={isSelected}
            style={[
              controlStyles.box,
              styles.tile,
              isSelected && styles.selected,
              isInvalid && controlStyles.invalid,
            ]}
            onPress={() => onChange(category)}
          >
            <Icon icon={icon} size="large" color={color} />
            <Text variant="caption" color={color} isCentered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
  selected: { borderColor: colors.slate, backgroundColor: colors.slate },
});
