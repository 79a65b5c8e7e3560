import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText, createThemedStyles, radii, Row, space} from '../design-system';

/** The green circle of a pickup or the blue square of a drop-off. */
export function EndpointDot({endpoint}: {endpoint: 'pickup' | 'dropoff'}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, styles[endpoint]]} />;
}

interface RouteSummaryProps {
  origin: string;
  destination: string;
  originNote?: string;
  destinationNote?: string;
  /** Sets it on a tinted box. */
  isInset?: boolean;
}

export function RouteSummary(props: RouteSummaryProps): ReactElement {
  const styles = useStyles();
  const ends = [
    {endpoint: 'pickup', name: props.origin, note: props.originNote},
    {endpoint: 'dropoff', name: props.destination, note: props.destinationNote},
  ] as const;
  return (
    <View style={props.isInset && styles.inset}>
      {ends.map(({endpoint, name, note}) => (
        <View key={endpoint}>
          {endpoint === 'dropoff' && <View style={styles.connector} />}
          <Row gap="md">
            <EndpointDot endpoint={endpoint} />
            <AppText fill variant="rowTitle">
              {name}
            </AppText>
            {note !== undefined && <AppText variant="caption">{note}</AppText>}
          </Row>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  inset: {padding: space.md, borderRadius: radii.tile, backgroundColor: palette.page},
  dot: {width: 10, height: 10},
  pickup: {borderRadius: radii.pill, backgroundColor: palette.tones.green.text},
  dropoff: {borderRadius: 2, backgroundColor: palette.tones.blue.text},
  connector: {
    width: 2,
    height: 14,
    marginVertical: -2,
    marginLeft: 4,
    backgroundColor: palette.border,
  },
}));
