import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { MapViewProps } from '@/adapters/map-view';
import { MapPin } from '@/components/ui/map-pin';
import { Touchable } from '@/components/ui/touchable';
import { calculateMapRegion } from '@/utils/map-region';

/** Places the markers, by their coordinates, on a drawing of streets. */
export function BrowserMapView({ markers, onMarkerPress }: MapViewProps) {
  const region = calculateMapRegion(markers);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
        <Rect width={400} height={400} fill="#EEF1EA" />
        <Path d="M310 0c-40 90-30 190 0 250s40 100 20 150h70V0z" fill="#CFE8F9" />
        <Path d="M50 135h75v40H50zM170 260h80v55h-80zM170 30h60v50h-60z" fill="#DCEFC2" />
        <Path
          d="M0 100h285M0 195h285M0 240h305M0 340h335M28 0v400M148 0v400"
          stroke="#FFFFFF"
          strokeWidth={6}
        />
      </Svg>
      {markers.map(({ id, lat, lng, title, label, isSelected }) => {
        const pin = <MapPin label={label} isSelected={isSelected} />;
        const top = `${50 - (100 * (lat - region.latitude)) / region.latitudeDelta}%` as const;
        const left = `${50 + (100 * (lng - region.longitude)) / region.longitudeDelta}%` as const;
        return (
          <View key={id} style={[styles.marker, { top, left }]}>
            {onMarkerPress ? (
              <Touchable label={title} onPress={() => onMarkerPress(id)}>
                {pin}
              </Touchable>
            ) : (
              pin
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
