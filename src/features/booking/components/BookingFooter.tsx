import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Fare} from '@domain/fares';
import {useAccount, useWallet} from '@/shared/account';
import {Button, InlineNotice, Row, SubmitButton} from '@/shared/design-system';
import type {Action} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';
import {useIsOnline} from '@/shared/services';
import type {PaymentSelection} from '../hooks/usePaymentChoice';

interface BookingFooterProps {
  label: string;
  footnote: string;
  fare: Fare;
  payment: PaymentSelection;
  booking: Action<[]>;
  disabledReason?: string;
}

/** The booking button, or Top up and Pay cash when the wallet cannot cover the fare. */
export function BookingFooter(props: BookingFooterProps): ReactElement {
  const {label, footnote, fare, payment, booking, disabledReason} = props;
  const {t} = useTranslation(['booking', 'errors']);
  const navigation = useAppNavigation();
  const {formatAmount} = useFormatters();
  const {isSuspended} = useAccount().user;
  const isOnline = useIsOnline();
  const wallet = useWallet().data;
  const shortfall =
    wallet && payment.terms.paymentMethod === 'wallet' ? fare.total - wallet.available : 0;
  const reason = isSuspended ? t('errors:accountSuspended') : disabledReason;

  // While the call is pending, its own hold may already have reduced the balance.
  if (shortfall > 0 && isOnline && reason === undefined && !booking.isPending) {
    return (
      <>
        <InlineNotice
          tone="yellow"
          icon="wallet-outline"
          text={t('shortfall', {amount: formatAmount(shortfall)})}
        />
        <Row gap="sm">
          <Button
            flex={1}
            variant="secondary"
            label={t('payCash')}
            onPress={() => payment.setMethod('cash')}
          />
          <Button
            flex={1}
            icon="plus"
            label={t('topUp')}
            onPress={() => navigation.navigate('TopUp', {shortfall})}
          />
        </Row>
      </>
    );
  }
  return (
    <SubmitButton
      label={label}
      footnote={footnote}
      disabledReason={booking.isPending ? undefined : reason}
      error={booking.error}
      isPending={booking.isPending}
      onPress={booking.run}
    />
  );
}
