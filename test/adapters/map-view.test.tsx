import { fireEvent, render, screen } from '@testing-library/react-native';

import { MapView } from '@/adapters/map-view';

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  const NativeMap = (props: object) => <View testID="map" {...props} />;
  return { __esModule: true, default: NativeMap, Marker: View };
});

const CREEK = { id: 'creek', title: 'Creek Residences', lat: 25.2, lng: 55.3 };

test('a map of one place is static and centred on it', () => {
  render(<MapView markers={[CREEK]} />);

  expect(screen.getByTestId('map').props).toMatchObject({
    scrollEnabled: false,
    initialRegion: { latitude: 25.2, longitude: 55.3 },
  });
});

test('pressing a marker reports its id', () => {
  const onMarkerPress = jest.fn();
  render(<MapView markers={[CREEK]} onMarkerPress={onMarkerPress} />);

  fireEvent.press(screen.getByLabelText('Creek Residences'));

  expect(onMarkerPress).toHaveBeenCalledWith('creek');
});
