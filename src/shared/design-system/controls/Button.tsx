import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {AppText} from '../basics/AppText';
import {Icon, type IconName} from '../basics/Icon';
import {Touchable} from '../basics/Touchable';
import {createThemedStyles, getColor, usePalette, type ColorName} from '../theme';
import {brandColors, radii, sizes, space} from '../tokens';

const LABEL_COLORS = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  secondary: 'heading',
  secondaryDanger: 'red',
  text: 'green',
  onGradient: 'primary',
  onGradientOutline: 'onPrimary',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Shares the width of a row with its siblings, in this proportion. */
  flex?: number;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'text',
  isDisabled = false,
  isPending = false,
  flex,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = isDisabled ? 'muted' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        {flex},
      ]}>
      {isPending ? (
        <ActivityIndicator aria-hidden color={getColor(palette, color)} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'section'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.card,
  },
  compact: {minHeight: 46, gap: 6, paddingHorizontal: space.md, borderRadius: 14},
  label: {flexShrink: 1},
  primary: {backgroundColor: palette.primary},
  danger: {backgroundColor: palette.danger},
  secondary: {backgroundColor: palette.fill},
  secondaryDanger: {backgroundColor: palette.fill},
  text: {minHeight: sizes.touchTarget, paddingHorizontal: space.sm},
  onGradient: {backgroundColor: palette.onPrimary},
  onGradientOutline: {borderWidth: 1, borderColor: brandColors.mint},
  disabled: {backgroundColor: palette.fill},
}));
