import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View, type LayoutRectangle} from 'react-native';
import MapView, {Polyline, PROVIDER_GOOGLE} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import type {MapCanvasProps} from '@/di';
import {getMarkerKey, GoogleMapMarker} from './GoogleMapMarker';
import {toCameraTarget, toMapsLatLng, toWholeViewRegion, type MapViewport} from './mapCamera';
import {DARK_MAP_STYLE, LIGHT_MAP_STYLE} from './mapStyles';

const CAMERA_MOVE_MS = 400;
// On Android a change of padding cancels a camera animation, so the camera moves after it.
const CAMERA_DELAY_MS = 100;
const ROUTE_WIDTH = 4;

function GoogleMap(props: MapCanvasProps & {viewport: MapViewport}): ReactElement {
  const {region, markers, route, isDark, isInteractive, viewport} = props;
  const mapRef = useRef<MapView>(null);
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const {lat, lng, zoom} = toCameraTarget(region, viewport);
  const [initialCamera] = useState({center: toMapsLatLng({lat, lng}), zoom, heading: 0, pitch: 0});

  useEffect(() => {
    if (!isReady) {
      return;
    }
    const camera = {center: toMapsLatLng({lat, lng}), zoom};
    const timeout = setTimeout(() => {
      if (isMotionReduced) {
        mapRef.current?.setCamera(camera);
      } else {
        mapRef.current?.animateCamera(camera, {duration: CAMERA_MOVE_MS});
      }
    }, CAMERA_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isReady, isMotionReduced, lat, lng, zoom]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      mapPadding={{top: 0, left: 0, right: 0, bottom: isReady ? viewport.coveredBottomHeight : 0}}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // The pin layout assumes a flat map with north at the top.
      rotateEnabled={false}
      pitchEnabled={false}
      showsBuildings={false}
      showsIndoors={false}
      showsCompass={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(visibleRegion, {isGesture}) => {
        if (isGesture) {
          props.onRegionChange(toWholeViewRegion(visibleRegion, viewport));
        }
      }}
      onMarkerPress={({nativeEvent}) => markers.find(({id}) => id === nativeEvent.id)?.onPress?.()}
      onPress={({nativeEvent: {action, coordinate}}) => {
        if (action !== 'marker-press') {
          props.onPress?.({lat: coordinate.latitude, lng: coordinate.longitude});
        }
      }}>
      {isReady && route && (
        <Polyline
          coordinates={route.points.map(toMapsLatLng)}
          strokeColor={route.color}
          strokeWidth={ROUTE_WIDTH}
        />
      )}
      {isReady &&
        markers.map((marker, index) => (
          <GoogleMapMarker key={getMarkerKey(marker)} marker={marker} zIndex={index} />
        ))}
    </MapView>
  );
}

/** Measures itself first, because the camera's zoom depends on the width. */
export function GoogleMapCanvas(props: MapCanvasProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      testID="google-map-canvas"
      style={StyleSheet.absoluteFill}
      onLayout={({nativeEvent}) => setLayout(nativeEvent.layout)}>
      {layout && layout.width > 0 && (
        <GoogleMap
          {...props}
          viewport={{...layout, coveredBottomHeight: props.coveredBottomHeight}}
        />
      )}
    </View>
  );
}
