import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type Animated, StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors, radius, shadows, spacing } from '@/constants/theme';

const DURATION_MS = 3_000;
const HIDDEN_OFFSET = -240;

export function FlashMessages() {
  return (
    <FlashMessage
      position="top"
      duration={DURATION_MS}
      MessageComponent={Message}
      transitionConfig={buildSlideTransition}
    />
  );
}

/** The library's own transition also fades, which takes the text below a contrast of 4.5. */
function buildSlideTransition(progress: Animated.Value) {
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [HIDDEN_OFFSET, 0] });
  return { transform: [{ translateY }] };
}

function Message({ message }: MessageComponentProps) {
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';
  return (
    <View
      role="alert"
      style={[styles.message, isError && styles.error, { marginTop: insets.top + spacing.sm }]}
    >
      <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'textOnDark' : 'primary'} />
      <Text variant="small" weight="semibold" color="textOnDark">
        {message.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    // Outlines the message on the slate header.
    borderWidth: 1,
    borderColor: colors.fillOnDark,
    backgroundColor: colors.slate,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.danger },
});
