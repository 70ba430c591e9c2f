import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useTabBarOffset } from '@/components/layout/insets';
import { Icon } from '@/components/ui/icon';
import { SlidingIndicator } from '@/components/ui/sliding-indicator';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radius, shadows, sizes, spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';

/** Five labels fit the narrowest phone up to this scale. */
const MAX_LABEL_SCALE = 1.1;

export interface TabDefinition {
  name: string;
  label: string;
  icon: LucideIcon;
}

interface TabBarProps {
  tabs: TabDefinition[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, selectedName, onSelect }: TabBarProps) {
  const bottom = useTabBarOffset();
  const sideInset = useIsNarrow() ? spacing.sm : spacing.lg;
  const selectedIndex = tabs.findIndex((tab) => tab.name === selectedName);
  return (
    <View style={[styles.bar, { bottom, start: sideInset, end: sideInset }]}>
      <View role="tablist" style={styles.tabs}>
        <SlidingIndicator index={selectedIndex} count={tabs.length} style={styles.indicator} />
        {tabs.map(({ name, label, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'success' : 'slate';
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => onSelect(name)}
            >
              <Icon icon={icon} size="large" color={color} />
              <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'medium'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',

    height: sizes.tabBar,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: { backgroundColor: colors.successTint },
});
