import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {LatLng} from '@domain/geography';
import {useDependencies, type MapMarker, type MapRegion} from '@/di';
import {space, useIsDark, usePalette} from '../design-system';
import {PIN_SIZES, type MapPin} from './mapPins';
import {createRouteCurve, fitRegion, type Size} from './mapProjection';
import {PinLabel, PinView} from './PinViews';
import {LABEL_OFFSET, placePins, type PlacedPin} from './placePins';

export interface CampusMapProps {
  pins: MapPin[];
  /** The points that the camera fits. Defaults to `pins`; one of the two must not be empty. */
  focus?: LatLng[];
  route?: {from: LatLng; to: LatLng};
  /** The heights that controls cover at the top and that a panel covers at the bottom. */
  coveredTopHeight?: number;
  coveredBottomHeight?: number;
  isInteractive?: boolean;
  onPress?: (coordinates: LatLng) => void;
}

const VEHICLE_MOVE_MS = 2000;
const FIT_MARGIN = {top: 32, bottom: 52, horizontal: 56};

function toLabelMarker({pin, label}: PlacedPin, isDark: boolean): MapMarker[] {
  if (label === null) {
    return [];
  }
  return [
    {
      id: `${pin.id}-label`,
      lat: pin.lat,
      lng: pin.lng,
      element: <PinLabel pin={pin} placement={label} />,
      width: label.width,
      height: label.height + LABEL_OFFSET,
      anchor: {x: label.anchorX, y: label.side === 'below' ? 0 : 1},
      appearanceKey: `${isDark}-${label.side}-${pin.label}`,
    },
  ];
}

/** Fills its parent. It fits the camera and lays out pins; `MapCanvas` only draws them. */
export function CampusMap(props: CampusMapProps): ReactElement {
  const {pins, focus = pins, route, coveredTopHeight = 0, coveredBottomHeight = 0} = props;
  const {t} = useTranslation();
  const {MapCanvas} = useDependencies();
  const palette = usePalette();
  const isDark = useIsDark();
  const isMotionReduced = useReducedMotion();
  const [size, setSize] = useState<Size | null>(null);
  const [panned, setPanned] = useState<{fromRegionKey: string; region: MapRegion} | null>(null);

  function toPinMarker({pin}: PlacedPin): MapMarker {
    const labels = {user: t('map.yourLocation'), vehicle: t('map.vehicle')};
    return {
      id: pin.id,
      lat: pin.lat,
      lng: pin.lng,
      element: <PinView pin={pin} />,
      width: PIN_SIZES[pin.kind],
      height: PIN_SIZES[pin.kind],
      anchor: {x: 0.5, y: 0.5},
      appearanceKey: `${isDark}-${pin.kind}`,
      moveDurationMs: pin.kind === 'vehicle' && !isMotionReduced ? VEHICLE_MOVE_MS : undefined,
      accessibilityLabel:
        pin.kind === 'user' || pin.kind === 'vehicle' ? labels[pin.kind] : pin.label,
      onPress: pin.onPress,
    };
  }

  function renderCanvas(mapSize: Size): ReactElement {
    const curve = route ? createRouteCurve(route.from, route.to) : [];
    const region = fitRegion([...focus, ...curve], mapSize, {
      top: coveredTopHeight + FIT_MARGIN.top,
      bottom:
        coveredBottomHeight + (pins.some(pin => pin.label) ? FIT_MARGIN.bottom : FIT_MARGIN.top),
      horizontal: FIT_MARGIN.horizontal,
    });
    const fromRegionKey = JSON.stringify(region);
    const visibleRegion = panned?.fromRegionKey === fromRegionKey ? panned.region : region;
    const placedPins = placePins(pins, visibleRegion, mapSize, {
      left: space.sm,
      top: coveredTopHeight,
      right: mapSize.width - space.sm,
      bottom: mapSize.height - coveredBottomHeight,
    });
    return (
      <MapCanvas
        region={region}
        markers={[
          ...placedPins.flatMap(placedPin => toLabelMarker(placedPin, isDark)),
          ...placedPins.map(toPinMarker),
        ]}
        route={route ? {points: curve, color: palette.tones.green.text} : null}
        isDark={isDark}
        isInteractive={props.isInteractive ?? true}
        coveredBottomHeight={coveredBottomHeight}
        onRegionChange={newRegion => setPanned({fromRegionKey, region: newRegion})}
        onPress={props.onPress}
      />
    );
  }

  return (
    <View
      testID="campus-map"
      style={[StyleSheet.absoluteFill, {backgroundColor: palette.fill}]}
      onLayout={({nativeEvent: {layout}}) => {
        if (layout.width > 0 && layout.height > 0) {
          setSize({width: layout.width, height: layout.height});
        }
      }}>
      {size && renderCanvas(size)}
    </View>
  );
}
