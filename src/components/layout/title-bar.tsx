import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/ui/round-button';
import { Row } from '@/components/ui/stack';
import { sizes } from '@/constants/theme';
import { goBack } from '@/utils/navigation';

interface TitleBarProps {
  /** Replaces the back button. Null leaves its space empty. */
  leading?: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

export function TitleBar({
  leading = <RoundButton icon={ChevronLeft} label="Back" onPress={goBack} />,
  action,
  children,
}: TitleBarProps) {
  return (
    <Row style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.title}>{children}</View>
      <Row style={styles.side}>{action}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget, pointerEvents: 'box-none' },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1, pointerEvents: 'none' },
});
