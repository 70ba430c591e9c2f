import { Image, type ImageSource } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { buildAuthorizationHeader } from '@/api/client';
import { buildMediaUrl } from '@/api/media-url';
import { Gradient } from '@/components/ui/gradient';
import { Icon } from '@/components/ui/icon';
import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useSessionStore } from '@/stores/session-store';

interface PhotoProps {
  fileKey?: string | null;
  /** A file on the phone, shown instead of `fileKey`. */
  localUri?: string;
  /** Loads the original instead of the thumbnail. */
  isFullSize?: boolean;
  /** Shown on the highlight gradient when there is no photo. */
  fallbackIcon?: LucideIcon;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
}

export function Photo({
  fileKey,
  localUri,
  isFullSize = false,
  fallbackIcon = ImageIcon,
  style,
  children,
}: PhotoProps) {
  const buildSource = useMediaSource();
  const thumbnail = fileKey ? buildSource(fileKey, true) : null;
  const original = fileKey && isFullSize ? buildSource(fileKey, false) : null;
  const preview = localUri ? { uri: localUri } : thumbnail;
  return (
    <View style={[styles.frame, style]}>
      <Gradient name="highlight" style={[StyleSheet.absoluteFill, styles.fallback]}>
        {!preview && <Icon icon={fallbackIcon} size="illustration" color="accent" />}
      </Gradient>
      {/* The thumbnail, which a list has usually cached, shows until the original covers it. */}
      {preview && <FadingImage source={preview} />}
      {original && !localUri && <FadingImage source={original} />}
      {children}
    </View>
  );
}

function FadingImage({ source }: { source: ImageSource }) {
  return (
    <Image
      accessible={false}
      accessibilityLabel=""
      source={source}
      recyclingKey={source.uri}
      transition={ANIMATION_DURATION_MS}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function useMediaSource() {
  const accessToken = useSessionStore((state) => state.session?.access);
  return (fileKey: string, isThumbnail: boolean): ImageSource => {
    const uri = buildMediaUrl(fileKey, { isThumbnail });
    // The cache key omits the token, which changes every 15 minutes.
    return { uri, cacheKey: uri, headers: buildAuthorizationHeader(accessToken) };
  };
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fallback: { alignItems: 'center', justifyContent: 'center' },
});
