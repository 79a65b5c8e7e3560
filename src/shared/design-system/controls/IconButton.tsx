import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../basics/AppText';
import {Icon, type IconName} from '../basics/Icon';
import {Touchable} from '../basics/Touchable';
import {CountBadge} from '../display/Badge';
import {createThemedStyles, type ColorName} from '../theme';
import {elevations, radii, sizes, space} from '../tokens';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => unknown;
  /** `floating` sits on a map or a picture. */
  variant?: 'plain' | 'filled' | 'floating' | 'primary';
  color?: ColorName;
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'heading',
  isDisabled,
  badgeCount = 0,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}>
      <Icon name={icon} size={24} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

interface FloatingPillProps {
  icon: IconName;
  label: string;
  iconColor?: ColorName;
  accessibilityLabel?: string;
  /** Without it, the pill is a plain label. */
  onPress?: () => unknown;
}

/** A labelled control that floats on a map. */
export function FloatingPill(props: FloatingPillProps): ReactElement {
  const {icon, label, iconColor, accessibilityLabel = label, onPress} = props;
  const styles = useStyles();
  const style = [styles.button, styles.floating, styles.pill];
  const content = (
    <>
      <Icon name={icon} size={18} color={iconColor} />
      <AppText variant="label" numberOfLines={1} style={styles.pillLabel}>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = createThemedStyles(palette => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  filled: {backgroundColor: palette.fill},
  floating: {
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: elevations.floating,
  },
  primary: {backgroundColor: palette.primary},
  disabled: {opacity: 0.4},
  badge: {position: 'absolute', top: -2, right: -2},
  pill: {flexDirection: 'row', flexShrink: 1, gap: 6, paddingHorizontal: space.md + 2},
  pillLabel: {flexShrink: 1},
}));
