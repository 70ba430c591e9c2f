import Volleyball from 'lucide-react-native/icons/volleyball';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Amenity } from '@/api/generated';
import { Photo } from '@/components/media/photo';

export const AMENITY_ICON = Volleyball;

interface AmenityPhotoProps {
  amenity: Amenity;
  style: StyleProp<ViewStyle>;
}

export function AmenityPhoto({ amenity, style }: AmenityPhotoProps) {
  return <Photo fileKey={amenity.photoKey} fallbackIcon={AMENITY_ICON} style={style} />;
}
