import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Photo } from '@/components/media/photo';
import { PhotoViewer } from '@/components/media/photo-viewer';
import { Touchable } from '@/components/ui/touchable';
import { useDisclosure } from '@/hooks/use-disclosure';

interface CoverPhotoProps {
  fileKey: string | null;
  fallbackIcon: LucideIcon;
}

/** The `hero` of a `PhotoScreen` with one photo, which opens full screen. */
export function CoverPhoto({ fileKey, fallbackIcon }: CoverPhotoProps) {
  const viewer = useDisclosure();
  if (!fileKey) return <Photo fallbackIcon={fallbackIcon} style={styles.fill} />;
  return (
    <>
      <Touchable label="View photo" style={styles.fill} onPress={viewer.open}>
        <Photo fileKey={fileKey} isFullSize style={styles.fill} />
      </Touchable>
      {viewer.isOpen && <PhotoViewer fileKeys={[fileKey]} onClose={viewer.close} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
