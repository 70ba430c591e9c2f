import { StyleSheet } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';

import { MapPin } from '@/components/ui/map-pin';
import { calculateMapRegion } from '@/utils/map-region';

export interface MapMarker {
  id: string;
  lat: number;
  lng: number;
  /** The place's name, for screen readers. */
  title: string;
  /** Text drawn on the marker. Without it the marker is a dot. */
  label?: string;
  isSelected?: boolean;
}

/** A map fills its parent and frames its markers. Without `onMarkerPress` it is static. */
export interface MapViewProps {
  markers: MapMarker[];
  onMarkerPress?: (id: string) => void;
}

export function MapView({ markers, onMarkerPress }: MapViewProps) {
  const isInteractive = onMarkerPress !== undefined;
  return (
    <NativeMap
      style={StyleSheet.absoluteFill}
      initialRegion={calculateMapRegion(markers)}
      liteMode={!isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      userInterfaceStyle="light"
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.title}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          <MapPin label={marker.label} isSelected={marker.isSelected} />
        </Marker>
      ))}
    </NativeMap>
  );
}
