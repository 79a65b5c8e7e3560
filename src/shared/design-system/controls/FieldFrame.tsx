import type {ReactElement, ReactNode} from 'react';
import {AppText} from '../basics/AppText';
import {Icon, type IconName} from '../basics/Icon';
import {Column} from '../basics/Layout';
import {Touchable} from '../basics/Touchable';
import {createThemedStyles} from '../theme';
import {radii, sizes, space} from '../tokens';

export interface FieldMessages {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** A control's label above it, and its error or hint below it. */
export function FieldFrame(props: FieldMessages & {children: ReactNode}): ReactElement {
  const {label, isLabelHidden, hint, error, children} = props;
  return (
    <Column style={{gap: 6}}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <AppText role="alert" aria-live="assertive" variant="caption" color="red">
          {error}
        </AppText>
      ) : (
        hint !== undefined && <AppText variant="caption">{hint}</AppText>
      )}
    </Column>
  );
}

interface PickerFieldProps extends FieldMessages {
  value: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or a system picker. */
export function PickerField(props: PickerFieldProps): ReactElement {
  const {value, placeholder, icon, onPress, ...messages} = props;
  const styles = useFieldStyles();
  return (
    <FieldFrame {...messages}>
      <Touchable
        aria-label={`${messages.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, messages.error !== undefined && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="muted" />}
        <AppText
          fill
          variant="input"
          color={value ? 'heading' : 'muted'}
          numberOfLines={2}
          style={{paddingVertical: space.sm}}>
          {value ?? placeholder}
        </AppText>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

export const useFieldStyles = createThemedStyles(palette => ({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingHorizontal: space.lg - 2,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  focused: {borderColor: palette.tones.green.text},
  invalid: {borderColor: palette.tones.red.text},
}));
