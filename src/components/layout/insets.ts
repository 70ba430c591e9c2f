import { use } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IsTabScreenContext } from '@/components/layout/tab-screen-context';
import { sizes, spacing } from '@/constants/theme';

/** The space under a footer or a sheet, clear of the home indicator. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  // Android's inset ends at the edge of its navigation buttons; iOS's includes a margin.
  return Math.max(Platform.OS === 'android' ? bottom + spacing.sm : bottom, spacing.lg);
}

/** The tab bar's distance from the bottom edge. */
export function useTabBarOffset(): number {
  const bottomInset = useBottomInset();
  return Platform.OS === 'android' ? bottomInset : Math.max(bottomInset - spacing.md, spacing.lg);
}

/** The padding that lets scrolled content clear the tab bar or the home indicator. */
export function useScrollEndPadding(): number {
  const isTabScreen = use(IsTabScreenContext);
  const bottomInset = useBottomInset();
  const tabBarOffset = useTabBarOffset();
  return isTabScreen ? tabBarOffset + sizes.tabBar + spacing.lg : bottomInset;
}
