import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';

export function UnreadDot() {
  return <View style={styles.dot} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.progress },
});
