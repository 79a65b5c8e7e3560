import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText, brandColors, createThemedStyles, Icon, radii, space} from '../design-system';
import {CATEGORY_STYLES, PIN_SIZES, type MapPin} from './mapPins';
import {LABEL_OFFSET, type LabelPlacement} from './placePins';

function PinFace({pin}: {pin: MapPin}): ReactElement {
  const styles = useStyles();
  switch (pin.kind) {
    case 'landmark': {
      const {icon, tone} = CATEGORY_STYLES[pin.category];
      return (
        <View style={[styles.centered, styles.landmark]}>
          <Icon name={icon} size={17} color={tone} />
        </View>
      );
    }
    case 'vehicle':
      return (
        <View style={[styles.centered, styles.ring, styles.vehicle]}>
          <Icon name={pin.icon} size={22} brandColor={brandColors.vehicle} />
        </View>
      );
    default:
      return <View style={[styles.ring, styles[pin.kind]]} />;
  }
}

export function PinView({pin}: {pin: MapPin}): ReactElement {
  const styles = useStyles();
  const size = PIN_SIZES[pin.kind];
  return (
    <View
      style={[
        styles.centered,
        {width: size, height: size},
        pin.kind === 'user' && styles.userHalo,
        pin.kind === 'vehicle' && styles.vehicleHalo,
      ]}>
      <PinFace pin={pin} />
    </View>
  );
}

/** Labels keep their size when the system font grows, because their boxes are computed. */
export function PinLabel({pin, placement}: {pin: MapPin; placement: LabelPlacement}): ReactElement {
  const styles = useStyles();
  const {width, height, side} = placement;
  const isPlain = pin.kind === 'landmark';
  return (
    <View style={side === 'below' ? {paddingTop: LABEL_OFFSET} : {paddingBottom: LABEL_OFFSET}}>
      <View style={[styles.centered, {width, height}]}>
        <View style={isPlain ? styles.plainLabel : styles.label}>
          <AppText
            allowFontScaling={false}
            numberOfLines={1}
            variant="badge"
            color={isPlain ? 'body' : 'heading'}>
            {pin.label}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  centered: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
  ring: {
    width: 22,
    height: 22,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: palette.onPrimary,
  },
  pickup: {backgroundColor: palette.tones.green.text},
  dropoff: {borderRadius: 6, backgroundColor: palette.tones.blue.text},
  user: {width: 20, height: 20, borderWidth: 3, backgroundColor: brandColors.userDot},
  vehicle: {width: 40, height: 40, borderWidth: 3, backgroundColor: brandColors.vehiclePin},
  userHalo: {backgroundColor: `${brandColors.userDot}2E`},
  vehicleHalo: {backgroundColor: `${palette.tones.green.text}33`},
  landmark: {
    width: 30,
    height: 30,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  plainLabel: {maxWidth: '100%'},
  label: {
    maxWidth: '100%',
    paddingHorizontal: space.sm + 2,
    paddingVertical: 5,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
