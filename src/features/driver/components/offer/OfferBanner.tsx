import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFormatters} from '@/shared/formatting';
import {useObservable} from '@/shared/state/ObservableValue';
import {useDriverSession} from '../../data/driverSession';
import {LinkPill} from '../LinkPill';

/**
 * Announces a request above an open sheet, and closes the sheet to reveal the card. The card is not
 * in the sheet: accepting can open a discard dialog, and iOS presents no modal beside another.
 */
export function OfferBanner({onCloseSheet}: {onCloseSheet(): void}): ReactElement | null {
  const {t} = useTranslation('driver');
  const {formatAmount} = useFormatters();
  const {top} = useSafeAreaInsets();
  const offer = useObservable(useDriverSession().offers.offer);
  if (offer === null || offer.isUnavailable) {
    return null;
  }
  const {amountDue, pickup} = offer.request;
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, {top}]}>
      <LinkPill
        icon="bell-ring"
        label={t('offer.banner', {amount: formatAmount(amountDue), landmark: pickup.name})}
        onPress={onCloseSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({banner: {position: 'absolute', left: 0, right: 0}});
