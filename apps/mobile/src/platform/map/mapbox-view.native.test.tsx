import { LineLayer, MapView, ShapeSource } from '@rnmapbox/maps';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { MapViewProps } from '@/adapters/map-view';
import { createMapboxView } from './mapbox-view';

const MapboxView = createMapboxView('pk.test');
const delhi = { lat: 28.6, lng: 77.2 };

function show(props: Partial<MapViewProps>) {
  render(<MapboxView label="Map" scheme="dark" camera={{ centre: delhi, zoom: 12 }} {...props} />);
  // The map draws its children only once it has a size.
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}

it("filters every border to India's worldview", () => {
  show({});
  const borders = screen.UNSAFE_getAllByType(LineLayer).filter(({ props }) => props.existing);
  expect(borders).toHaveLength(5);
  for (const { props } of borders) {
    expect(props.filter).toContainEqual([
      'match',
      ['get', 'worldview'],
      ['all', 'IN'],
      true,
      false,
    ]);
  }
});

it('gives a press to the nearest of the pins and clusters under the finger', () => {
  const [onMarkerPress, onClusterPress] = [jest.fn(), jest.fn()];
  show({
    markers: [{ id: 'pin', look: 'busy', ...delhi }],
    clusters: [{ id: 'group', count: 1250, lat: 28.7, lng: 77.2 }],
    onMarkerPress,
    onClusterPress,
  });
  const { shape, onPress } = screen.UNSAFE_getByType(ShapeSource).props;
  for (const latitude of [28.61, 28.69]) {
    onPress({ features: shape.features, coordinates: { latitude, longitude: 77.2 } });
  }
  expect(onMarkerPress.mock.calls).toEqual([['pin']]);
  expect(onClusterPress.mock.calls).toEqual([['group']]);
});

it('reports the view once the camera rests, without waiting for the base map', async () => {
  const onViewport = jest.fn();
  show({ onViewport });
  const properties = { center: [77.2, 28.6], bounds: { sw: [77, 28], ne: [78, 29] } };
  for (const zoom of [9, 10]) {
    screen.UNSAFE_getByType(MapView).props.onCameraChanged({ properties: { ...properties, zoom } });
  }
  const bounds = { south: 28, west: 77, north: 29, east: 78 };
  await waitFor(
    () => expect(onViewport.mock.calls).toEqual([[{ centre: delhi, zoom: 10, bounds }]]),
    { timeout: 30_000 },
  );
});
