import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Gradient } from '@/components/ui/gradient';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';

export function SignInMosaic() {
  return (
    <View style={styles.mosaic}>
      <View style={[styles.column, styles.wideColumn]}>
        <PhotoTile source={require('@assets/photos/living-room.jpg')} />
        <Gradient name="highlight" style={[styles.tile, styles.brandTile]}>
          <Logo />
          <Text variant="display">Fareej</Text>
        </Gradient>
        <PhotoTile source={require('@assets/photos/courtyard.jpg')} />
      </View>
      <View style={styles.column}>
        <PhotoTile source={require('@assets/photos/waterfront.jpg')} />
        <PhotoTile source={require('@assets/photos/pool.jpg')} />
      </View>
    </View>
  );
}

function PhotoTile({ source }: { source: number }) {
  return <Image accessible={false} accessibilityLabel="" source={source} style={styles.tile} />;
}

function Logo() {
  return (
    <Svg aria-hidden width={48} height={48} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={colors.slate} />
      <Path d="M13 37V23c0-6 5-9.5 11-13 6 3.5 11 7 11 13v14z" fill={colors.primary} />
      <Path d="M20 37v-9.5c0-2.3 1.8-3.7 4-5 2.2 1.3 4 2.7 4 5V37z" fill={colors.slate} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  mosaic: { flex: 1, minHeight: 240, flexDirection: 'row', gap: spacing.sm },
  column: { flex: 2, gap: spacing.sm },
  wideColumn: { flex: 3 },
  tile: { flex: 1, borderRadius: spacing.xl },
  brandTile: { minHeight: 124, justifyContent: 'space-between', padding: spacing.lg },
});
