import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  createThemedStyles,
  Icon,
  radii,
  sizes,
  space,
  Touchable,
} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';
import {useDriverRoute} from '../hooks/useDriverRoute';

/** Leads from another tab back to the route. Renders nothing without a next stop. */
export function DriverStopPill(): ReactElement | null {
  const {t} = useTranslation('driver');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [nextStop] = useDriverRoute().stops;
  if (nextStop === undefined) {
    return null;
  }
  return (
    <Touchable onPress={() => navigation.navigate('Tabs', {screen: 'Drive'})} style={styles.pill}>
      <Icon name="steering" size={20} color="onPrimary" />
      <AppText fill variant="label" color="onPrimary" numberOfLines={1}>
        {t('stop.pill', {landmark: nextStop.landmark.name})}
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
