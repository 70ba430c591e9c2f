import { Children, Fragment, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Gradient } from '@/components/ui/gradient';
import { Touchable } from '@/components/ui/touchable';
import { colors, type GradientName, radius, shadows, spacing } from '@/constants/theme';

interface CardProps {
  children: ReactNode;
  gradient?: GradientName;
  /** Removes the padding and gap, for a card that starts with a photo. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, gradient, isFlush, style }: CardProps) {
  return (
    <View style={[styles.card, !isFlush && styles.padded, style]}>
      {gradient && <Gradient name={gradient} style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}

export function PressableCard({
  label,
  onPress,
  ...props
}: CardProps & { label: string; onPress: () => void }) {
  return (
    <Touchable label={label} onPress={() => onPress()}>
      <Card {...props} />
    </Touchable>
  );
}

/** A card of rows with a divider between them. */
export function CardList({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.card, styles.list]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as { key?: string }).key ?? index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualised list whose rows together look like a `CardList`. */
export function CardListItem({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}) {
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  list: { paddingHorizontal: spacing.lg },
  item: {
    paddingHorizontal: spacing.lg,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
});
