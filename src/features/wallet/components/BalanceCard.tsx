import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Wallet} from '@domain/documents/ledger';
import {queryOpenHolds} from '@domain/queries/payments';
import {getDrivingBlocker} from '@domain/tripRules';
import {useAccount} from '@/shared/account';
import {
  AppText,
  brandColors,
  Button,
  Column,
  Gradient,
  Icon,
  radii,
  Row,
  sizes,
  space,
  Touchable,
} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';
import {useIsOnline} from '@/shared/services';

function HeldAmountButton({wallet}: {wallet: Wallet}): ReactElement {
  const {t} = useTranslation('wallet');
  const navigation = useAppNavigation();
  const {formatAmount} = useFormatters();
  const holds = useQuery(wallet.held > 0 ? queryOpenHolds(wallet.id) : null, {isCached: true}).data;
  const heldFor = holds?.length === 1 ? holds[0]!.refType : 'several';
  const label = t(`held.${wallet.held === 0 ? 'none' : heldFor}`);
  const amount = formatAmount(wallet.held);
  return (
    <Touchable
      aria-label={`${label}: ${amount}`}
      onPress={() => navigation.navigate('OpenHolds')}
      style={styles.held}>
      <Icon name="lock-outline" size={18} color="onPrimary" />
      <AppText fill color="onPrimary">
        {label}
      </AppText>
      <AppText variant="label" color="onPrimary">
        {amount}
      </AppText>
      <Icon name="chevron-right" size={20} color="onPrimary" />
    </Touchable>
  );
}

export function BalanceCard({wallet}: {wallet: Wallet}): ReactElement {
  const {t} = useTranslation('wallet');
  const navigation = useAppNavigation();
  const {user} = useAccount();
  const isOnline = useIsOnline();
  const available = useFormatters().formatAmount(wallet.available);
  return (
    <Column gap="md" style={styles.card}>
      <Gradient name="green" />
      <Column
        accessible
        role="group"
        aria-live="polite"
        aria-label={`${t('available')}: ${available}`}>
        <AppText color="onPrimary">{t('available')}</AppText>
        <AppText adjustsFontSizeToFit numberOfLines={1} variant="amount" color="onPrimary">
          {available}
        </AppText>
      </Column>
      <HeldAmountButton wallet={wallet} />
      <Row gap="md" align="stretch">
        <Button
          isCompact
          flex={1}
          variant="onGradient"
          icon="plus"
          label={t('topUp')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('TopUp')}
        />
        {getDrivingBlocker(user) === null && (
          <Button
            isCompact
            flex={1}
            variant="onGradientOutline"
            icon="bank-transfer-out"
            label={t('withdraw')}
            isDisabled={!isOnline || wallet.debt > 0}
            onPress={() => navigation.navigate('Withdraw')}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {padding: space.xl, borderRadius: radii.panel, overflow: 'hidden'},
  held: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radii.tile,
    backgroundColor: brandColors.shade,
  },
});
