import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstName} from '@domain/text';
import {useDriverAvailability} from '@/features/booking';
import {useAccount} from '@/shared/account';
import {
  AppText,
  Badge,
  createThemedStyles,
  Icon,
  radii,
  space,
  Touchable,
} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

export function WhereToButton(): ReactElement {
  const {t} = useTranslation('home');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {user} = useAccount();
  const count = useDriverAvailability(null)?.driverCount;
  return (
    <Touchable
      onPress={() => navigation.navigate('ChooseRoute', {kind: 'ride'})}
      style={styles.button}>
      <Icon name="magnify" size={26} />
      <AppText fill variant="cardTitle" numberOfLines={2}>
        {t('whereTo', {name: getFirstName(user.name)})}
      </AppText>
      {count !== undefined && (
        <Badge
          tone={count > 0 ? 'green' : 'neutral'}
          label={count > 0 ? t('driversOnline', {count}) : t('noDrivers')}
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    backgroundColor: palette.fill,
  },
}));
