import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWallet} from '@/shared/account';
import {Button, Column, EmptyState, Row, Screen} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';
import type {TopupFlow} from '../hooks/useTopup';
import {TopupCheckButton} from './TopupCheckButton';

export function TopupResultStep({flow}: {flow: TopupFlow}): ReactElement {
  const {t} = useTranslation(['wallet', 'common']);
  const navigation = useAppNavigation();
  const {formatAmount} = useFormatters();
  const available = useWallet().data?.available ?? 0;
  const {topup, verify} = flow;
  const doneButton = <Button label={t('common:done')} onPress={navigation.goBack} />;

  let content: ReactElement;
  let footer: ReactElement;
  if (topup?.status === 'success') {
    content = (
      <EmptyState
        icon="check-circle-outline"
        title={t('topup.successTitle', {amount: formatAmount(topup.amount)})}
        body={t('topup.successBody', {amount: formatAmount(available)})}
      />
    );
    footer = doneButton;
  } else if (topup?.failure === 'mismatch') {
    content = (
      <EmptyState
        icon="magnify"
        tone="yellow"
        title={t('topup.reviewTitle')}
        body={t('topup.failure.mismatch')}
      />
    );
    footer = doneButton;
  } else if (topup?.failure && !verify.isPending) {
    content = (
      <EmptyState
        icon="credit-card-remove-outline"
        tone="red"
        title={t('topup.failedTitle')}
        body={t(`topup.failure.${topup.failure}`)}
      />
    );
    footer = <Button label={t('topup.tryAgain')} onPress={flow.restart} />;
  } else {
    const stage = verify.isPending ? 'checking' : 'pending';
    content = (
      <EmptyState
        icon="clock-outline"
        tone="yellow"
        title={t(`topup.${stage}Title`)}
        body={t(`topup.${stage}Body`)}
      />
    );
    footer = (
      <>
        <TopupCheckButton verify={verify} />
        <Row gap="sm" align="stretch">
          <Button
            isCompact
            flex={1}
            variant="secondary"
            label={t('topup.reopenCheckout')}
            isDisabled={verify.isPending}
            onPress={flow.openCheckout}
          />
          <Button
            isCompact
            flex={1}
            variant="secondary"
            label={t('topup.changeAmount')}
            isDisabled={verify.isPending}
            onPress={flow.restart}
          />
        </Row>
      </>
    );
  }
  return (
    <Screen isPlain title={t('topup.title')} footer={footer}>
      <Column fill aria-live="polite">
        {content}
      </Column>
    </Screen>
  );
}
