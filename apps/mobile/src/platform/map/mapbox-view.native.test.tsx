import { Camera, LineLayer, MapView, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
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
    clusters: [{ id: 'group', count: 1250, isUsable: false, lat: 28.7, lng: 77.2 }],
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
    screen.UNSAFE_getByType(MapView).props.onCameraChanged({
      properties: { ...properties, zoom },
      gestures: { isGestureActive: true },
    });
  }
  const bounds = { south: 28, west: 77, north: 29, east: 78 };
  await waitFor(
    () => expect(onViewport.mock.calls).toEqual([[{ centre: delhi, zoom: 10, bounds }]]),
    { timeout: 30_000 },
  );
});

it('draws a Hindi caption as a native view, and gives Mapbox no text in an Indian script', () => {
  const caption = '20 मिनट इंतज़ार';
  show({ markers: [{ id: 'pin', look: 'available', kind: 'fuel', caption, ...delhi }] });
  const captionView = within(screen.UNSAFE_getByType(MarkerView));
  expect(captionView.getByText(caption, { includeHiddenElements: true })).toBeTruthy();
  expect(JSON.stringify(screen.UNSAFE_getByType(ShapeSource).props.shape)).toMatch(/^[ -~]*$/);
});

describe("Android's first camera", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const getMapProps = () => screen.UNSAFE_getByType(MapView).props;

  function spyOnSetCamera() {
    const camera = getMapProps().children.find((child: any) => child.type === Camera);
    return jest.spyOn(camera.props.ref.current, 'setCamera').mockImplementation();
  }

  function moveCamera(center: number[], isGestureActive = false) {
    const properties = { center, zoom: 12, bounds: { sw: center, ne: center } };
    getMapProps().onCameraChanged({ properties, gestures: { isGestureActive } });
    jest.advanceTimersByTime(1000);
  }

  it.each([0, 77.2])('is not reported when it lands at latitude 0, longitude %d', (lng) => {
    const onViewport = jest.fn();
    show({ onViewport });
    spyOnSetCamera();
    moveCamera([lng, 0]);
    expect(onViewport).not.toHaveBeenCalled();
  });

  it('is applied again when it lands at latitude 0', () => {
    show({});
    const setCamera = spyOnSetCamera();
    moveCamera([77.2, 0]);
    expect(setCamera.mock.calls).toMatchObject([
      [{ centerCoordinate: [77.2, 28.6], zoomLevel: 12 }],
    ]);
  });

  it('is applied again once the style has loaded', () => {
    show({});
    const setCamera = spyOnSetCamera();
    getMapProps().onDidFinishLoadingStyle();
    expect(setCamera.mock.calls).toMatchObject([[{ centerCoordinate: [77.2, 28.6] }]]);
  });

  it('is not applied again after the user has moved the map', () => {
    show({});
    const setCamera = spyOnSetCamera();
    moveCamera([77.5, 28], true);
    getMapProps().onDidFinishLoadingStyle();
    expect(setCamera).not.toHaveBeenCalled();
  });
});
