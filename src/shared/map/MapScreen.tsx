import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BottomPanel, OfflineBanner, radii, space, useBottomInset} from '../design-system';
import {CampusMap, type CampusMapProps} from './CampusMap';

interface MapScreenProps {
  map: Omit<CampusMapProps, 'coveredTopHeight' | 'coveredBottomHeight'>;
  /** Keeps more of the map on a small phone; the panel scrolls instead. */
  isTracking?: boolean;
  /** Float over the top of the map. */
  controls: ReactNode;
  /** Stays at the bottom of the panel. It holds the primary action. */
  footer?: ReactNode;
  children: ReactNode;
}

const MIN_MAP_HEIGHTS = {form: 96, tracking: 170};

/** A row of floating controls that lets touches between them reach the map. */
export function MapControls({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.controlRow}>{children}</View>;
}

/** A map above a panel that is as tall as its content. */
export function MapScreen(props: MapScreenProps): ReactElement {
  const {map, isTracking, controls, footer, children} = props;
  const {top} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [controlsHeight, setControlsHeight] = useState(top + 52);
  const minHeight = controlsHeight + MIN_MAP_HEIGHTS[isTracking ? 'tracking' : 'form'];
  return (
    <View style={styles.screen}>
      <View style={[styles.mapArea, {minHeight}]}>
        <CampusMap {...map} coveredTopHeight={controlsHeight} coveredBottomHeight={radii.panel} />
        <View
          style={[styles.controls, {paddingTop: top + space.sm}]}
          onLayout={({nativeEvent: {layout}}) =>
            layout.height > 0 && setControlsHeight(layout.height)
          }>
          {controls}
          <OfflineBanner isFloating />
        </View>
      </View>
      <BottomPanel footer={footer} bottomInset={bottomInset}>
        {children}
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  controlRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  // The map continues under the panel's rounded corners.
  mapArea: {flexGrow: 1, flexBasis: 0, marginBottom: -radii.panel},
  controls: {gap: space.sm, paddingHorizontal: space.lg, pointerEvents: 'box-none'},
});
