import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getDrivingBlocker} from '@domain/tripRules';
import {useAccount} from '@/shared/account';
import {AppText, Button, Sheet} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

/** Opens the offer form, or tells anyone who is not an approved driver how to become one. */
export function OfferSeatsButton(): ReactElement {
  const {t} = useTranslation(['seats', 'common']);
  const navigation = useAppNavigation();
  const {user} = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const blocker = user.role === 'guest' ? 'guest' : getDrivingBlocker(user);
  const closeSheet = (): void => setIsSheetOpen(false);
  const footer =
    blocker === 'guest' || blocker === 'suspended' ? (
      <Button variant="secondary" label={t('common:done')} onPress={closeSheet} />
    ) : (
      <Button
        label={t(blocker === 'notApplied' ? 'intercity.apply' : 'intercity.viewApplication')}
        onPress={() => {
          closeSheet();
          navigation.navigate('DriverApplication');
        }}
      />
    );
  return (
    <>
      <Button
        variant="text"
        label={t('intercity.offerSeats')}
        onPress={() => (blocker ? setIsSheetOpen(true) : navigation.navigate('CreateOffer'))}
      />
      {blocker && (
        <Sheet
          isOpen={isSheetOpen}
          title={t('intercity.driversOnly')}
          footer={footer}
          onClose={closeSheet}>
          <AppText>{t(`intercity.blocker.${blocker}`)}</AppText>
        </Sheet>
      )}
    </>
  );
}
