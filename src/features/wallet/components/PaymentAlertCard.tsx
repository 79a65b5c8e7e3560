import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AmountDifference, PaymentAlert, PaymentAlertKind} from '@domain/documents/payment';
import {userPaths} from '@domain/documents/user';
import {formatAmountDigits, formatMoney} from '@domain/money';
import {useAccount} from '@/shared/account';
import {
  AppText,
  Button,
  Card,
  DetailRow,
  InlineNotice,
  ListRow,
  type IconName,
  type Tone,
} from '@/shared/design-system';
import {useDocument} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useServices} from '@/shared/services';
import {AdminNoteDialog} from './AdminNoteDialog';
import {CopyButton} from './CopyButton';

const ALERT_ICONS: Record<PaymentAlertKind, {icon: IconName; tone: Tone}> = {
  staleWithdrawal: {icon: 'clock-alert-outline', tone: 'yellow'},
  payoutRejected: {icon: 'bank-off-outline', tone: 'red'},
  amountMismatch: {icon: 'not-equal-variant', tone: 'orange'},
  chargeback: {icon: 'credit-card-refund-outline', tone: 'red'},
  deletedAccountCredit: {icon: 'account-off-outline', tone: 'orange'},
  reconciliationMismatch: {icon: 'scale-unbalanced', tone: 'red'},
};

export function PaymentAlertCard({alert}: {alert: PaymentAlert}): ReactElement {
  const {id: alertId, campusId, kind, currency} = alert;
  const {t} = useTranslation('wallet');
  const {server} = useServices();
  const {formatDayAndTime} = useFormatters();
  const isOwnAlert = useAccount().user.id === alert.userId;
  const owner = useDocument(userPaths.user(alert.userId));
  const [isClosing, setIsClosing] = useState(false);
  // Rules deny an admin the read of a user document that no longer exists.
  const ownerName =
    owner.error?.code === 'permissionDenied' ? t('admin.deletedUser') : owner.data?.name;

  function describeDifference({expected, actual, actualCurrency}: AmountDifference): string {
    return t('admin.difference', {
      actual:
        actualCurrency === currency
          ? formatMoney(actual, currency)
          : `${actualCurrency} ${formatAmountDigits(actual)}`,
      expected: formatMoney(expected, currency),
    });
  }

  return (
    <Card gap="sm">
      <ListRow
        {...ALERT_ICONS[kind]}
        title={t(`admin.alertTitle.${kind}`)}
        subtitle={[ownerName, formatDayAndTime(alert.createdAt)].filter(Boolean).join(' · ')}
        value={formatMoney(alert.amount, currency)}
      />
      <AppText>{t(`admin.alertAdvice.${kind}`)}</AppText>
      {alert.gatewayMessage !== null && (
        <InlineNotice text={t('admin.gatewayMessage', {message: alert.gatewayMessage})} />
      )}
      {alert.differences.map(difference => (
        <DetailRow
          key={difference.subject}
          label={t(`admin.subject.${difference.subject}`)}
          value={describeDifference(difference)}
        />
      ))}
      {alert.gatewayRef !== null && (
        <CopyButton text={alert.gatewayRef} label={t('admin.copyReference')} />
      )}
      {isOwnAlert ? (
        <InlineNotice text={t('admin.ownCase')} />
      ) : (
        <Button
          isCompact
          variant="secondary"
          icon="check"
          label={t('admin.handle')}
          onPress={() => setIsClosing(true)}
        />
      )}
      <AdminNoteDialog
        isOpen={isClosing}
        title={t(`admin.alertTitle.${kind}`)}
        label={t('admin.note')}
        hint={t('admin.noteHint')}
        confirmLabel={t('admin.handle')}
        onSubmit={note => server.call('closePaymentAlert', {campusId, alertId, note})}
        onClose={() => setIsClosing(false)}
      />
    </Card>
  );
}
