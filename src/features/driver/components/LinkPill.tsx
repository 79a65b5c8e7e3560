import type {ReactElement} from 'react';
import {
  AppText,
  createThemedStyles,
  Icon,
  radii,
  sizes,
  space,
  Touchable,
  type IconName,
} from '@/shared/design-system';

interface LinkPillProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** A full-width pill that leads to something that is out of view. */
export function LinkPill({icon, label, onPress}: LinkPillProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={useStyles().pill}>
      <Icon name={icon} size={20} color="onPrimary" />
      <AppText fill variant="label" color="onPrimary" numberOfLines={1}>
        {label}
      </AppText>
      <Icon name="chevron-right" color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    backgroundColor: palette.primary,
  },
}));
