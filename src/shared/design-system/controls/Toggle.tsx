import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Touchable} from '../basics/Touchable';
import {createThemedStyles} from '../theme';
import {radii, sizes} from '../tokens';

interface ToggleProps {
  /** The accessibility label. */
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({label, isOn, isDisabled, onChange}: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.target, isDisabled && styles.disabled]}>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  disabled: {opacity: 0.4},
  track: {width: 54, padding: 3, borderRadius: radii.pill, backgroundColor: palette.muted},
  activeTrack: {alignItems: 'flex-end', backgroundColor: palette.primary},
  thumb: {width: 26, height: 26, borderRadius: radii.pill, backgroundColor: palette.onPrimary},
}));
