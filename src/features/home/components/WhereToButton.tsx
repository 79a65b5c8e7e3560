import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstName} from '@domain/text';
import {useDriverAvailability} from '@/features/booking';
import {useAccount} from '@/shared/account';
import {
  AppText,
  Column,
  createThemedStyles,
  Icon,
  radii,
  space,
  Touchable,
} from '@/shared/design-system';

export function WhereToButton({onPress}: {onPress: () => void}): ReactElement {
  const {t} = useTranslation('home');
  const styles = useStyles();
  const {user} = useAccount();
  const count = useDriverAvailability(null)?.driverCount;
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon name="magnify" size={26} />
      <Column fill>
        <AppText variant="cardTitle" numberOfLines={1}>
          {t('whereTo', {name: getFirstName(user.name)})}
        </AppText>
        {count !== undefined && (
          <AppText variant="caption" color={count > 0 ? 'green' : 'body'}>
            {count > 0 ? t('driversOnline', {count}) : t('noDrivers')}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  button: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    backgroundColor: palette.fill,
  },
}));
