import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useTabBarOffset } from '@/components/layout/tab-screen-context';
import { Icon } from '@/components/ui/icon';
import { SlidingIndicator } from '@/components/ui/sliding-indicator';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radius, shadows, sizes, spacing } from '@/constants/theme';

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
  const selectedIndex = tabs.findIndex((tab) => tab.name === selectedName);
  return (
    <View style={[styles.bar, { bottom }]}>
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
                adjustsFontSizeToFit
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
    start: spacing.lg,
    end: spacing.lg,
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
