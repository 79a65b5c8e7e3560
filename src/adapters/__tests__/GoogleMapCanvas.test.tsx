import {Platform, View} from 'react-native';
import MapView, {Marker} from 'react-native-maps';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {MapCanvasProps, MapMarker} from '@/di';
import {GoogleMapCanvas} from '../map/GoogleMapCanvas';
import {DARK_MAP_STYLE} from '../map/mapStyles';

const mockCommands = {
  animateCamera: jest.fn(),
  animateMarkerToCoordinate: jest.fn(),
  setCoordinates: jest.fn(),
};

jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = jest.requireActual('react');
  const createMapsComponent = () =>
    function MapsComponent({ref, children}: {ref: unknown; children: unknown}) {
      useImperativeHandle(ref, () => mockCommands);
      return children;
    };
  return {__esModule: true, default: createMapsComponent(), Marker: createMapsComponent()};
});

const vehicle: MapMarker = {
  id: 'vehicle',
  lat: 6.5,
  lng: 3.4,
  element: <View />,
  width: 56,
  height: 56,
  anchor: {x: 0.5, y: 0.5},
  appearanceKey: 'light',
  moveDurationMs: 2000,
};
// On the 400 × 800 view of renderMap, one point spans 0.00001°.
const defaultProps: MapCanvasProps = {
  region: {lat: 6.5, lng: 3.4, latDelta: 0.008, lngDelta: 0.004},
  markers: [vehicle],
  route: null,
  isDark: false,
  isInteractive: true,
  coveredBottomHeight: 200,
  onRegionChange: jest.fn(),
  onPress: jest.fn(),
};

const getMapProps = () => screen.UNSAFE_getByType(MapView).props;
const getMarkerProps = () => screen.UNSAFE_getByType(Marker).props;
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));

function renderMap(): void {
  render(<GoogleMapCanvas {...defaultProps} />);
  const layout = {x: 0, y: 0, width: 400, height: 800};
  fireEvent(screen.getByTestId('google-map-canvas'), 'layout', {nativeEvent: {layout}});
  act(() => getMapProps().onMapReady());
  advanceTime(1000);
  jest.clearAllMocks();
}

function updateMap(props: Partial<MapCanvasProps>): void {
  screen.rerender(<GoogleMapCanvas {...defaultProps} {...props} />);
}

beforeEach(() => {
  jest.useFakeTimers();
  renderMap();
});
afterEach(() => jest.restoreAllMocks());

describe('camera', () => {
  it('starts at the centre of the part above the panel', () => {
    expect(getMapProps().initialCamera).toMatchObject({
      center: {latitude: expect.closeTo(6.501, 6), longitude: 3.4},
      zoom: expect.closeTo(17.1015, 3),
    });
  });

  it('moves to a new region', () => {
    updateMap({region: {...defaultProps.region, lng: 3.5}});
    advanceTime(100);
    expect(mockCommands.animateCamera.mock.lastCall[0].center.longitude).toBe(3.5);
  });

  it('stays where the user left it while the region has the same values', () => {
    updateMap({region: {...defaultProps.region}});
    advanceTime(1000);
    expect(mockCommands.animateCamera).not.toHaveBeenCalled();
  });

  it('reports a pan as a region of the whole view', () => {
    const region = {latitude: 6.501, longitude: 3.4, latitudeDelta: 0.006, longitudeDelta: 0.004};
    getMapProps().onRegionChangeComplete(region, {isGesture: true});
    expect(defaultProps.onRegionChange).toHaveBeenCalledWith({
      lat: expect.closeTo(6.5, 6),
      lng: 3.4,
      latDelta: expect.closeTo(0.008, 6),
      lngDelta: 0.004,
    });
  });

  it('does not report its own movement', () => {
    getMapProps().onRegionChangeComplete({}, {isGesture: false});
    expect(defaultProps.onRegionChange).not.toHaveBeenCalled();
  });
});

describe('markers', () => {
  it('stops recapturing a marker once it is drawn', () => {
    expect(getMarkerProps().tracksViewChanges).toBe(false);
  });

  it('recaptures a marker whose appearance changes', () => {
    updateMap({markers: [{...vehicle, appearanceKey: 'dark'}]});
    expect(getMarkerProps().tracksViewChanges).toBe(true);
  });

  it('animates a move natively on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    updateMap({markers: [{...vehicle, lat: 6.6}]});
    expect(mockCommands.animateMarkerToCoordinate.mock.calls).toEqual([
      [{latitude: 6.6, longitude: 3.4}, 2000],
    ]);
  });

  it('is halfway through a move after half of its duration on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    updateMap({markers: [{...vehicle, lat: 6.6}]});
    advanceTime(1000);
    expect(mockCommands.setCoordinates.mock.lastCall[0].latitude).toBeCloseTo(6.55);
  });

  it('changes the coordinate prop only after the move', () => {
    updateMap({markers: [{...vehicle, lat: 6.6}]});
    expect(getMarkerProps().coordinate.latitude).toBe(6.5);
    advanceTime(2000);
    expect(getMarkerProps().coordinate.latitude).toBe(6.6);
  });

  it('moves a marker without a duration at once', () => {
    updateMap({markers: [{...vehicle, lat: 6.6, moveDurationMs: undefined}]});
    expect(getMarkerProps().coordinate.latitude).toBe(6.6);
  });

  it('calls the latest handler of a pressed marker', () => {
    const onPress = jest.fn();
    updateMap({markers: [{...vehicle, onPress}]});
    getMapProps().onMarkerPress({nativeEvent: {id: 'vehicle'}});
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

it('reports the coordinates of a press on the map', () => {
  getMapProps().onPress({nativeEvent: {coordinate: {latitude: 6.5, longitude: 3.4}}});
  expect(defaultProps.onPress).toHaveBeenCalledWith({lat: 6.5, lng: 3.4});
});

it('does not report a press on a marker as one on the map', () => {
  getMapProps().onPress({nativeEvent: {action: 'marker-press'}});
  expect(defaultProps.onPress).not.toHaveBeenCalled();
});

it('uses the dark style in the dark theme', () => {
  updateMap({isDark: true});
  expect(getMapProps().customMapStyle).toBe(DARK_MAP_STYLE);
});
