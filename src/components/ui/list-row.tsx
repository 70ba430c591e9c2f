import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing, type Tone } from '@/constants/theme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** What a screen reader says for `trailing`, in a pressable row. */
  trailingLabel?: string;
  onPress?: () => void;
  hasChevron?: boolean;
}

/** A row of a `CardList`. */
export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  tone,
  leading,
  trailing,
  trailingLabel,
  onPress,
  hasChevron = onPress !== undefined,
}: ListRowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column isFlexible>
        <Text weight="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, trailingLabel].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
