import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreventRemove} from '@react-navigation/native';
import type {TopupCheckout} from '@domain/callables/payments';
import type {MinorUnits} from '@domain/money';
import {useDependencies} from '@/di';
import {EmptyState, Screen} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {classifyCheckoutUrl} from '../data/checkoutNavigation';

interface TopupCheckoutStepProps {
  checkout: TopupCheckout & {amount: MinorUnits};
  onExit: () => void;
}

export function TopupCheckoutStep({checkout, onExit}: TopupCheckoutStepProps): ReactElement {
  const {t} = useTranslation(['wallet', 'common']);
  const {CheckoutView, system, crashReporter} = useDependencies();
  const {formatAmount} = useFormatters();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  // Going back is an exit too: the user may already have paid.
  usePreventRemove(true, onExit);

  function shouldLoadUrl(url: string): boolean {
    const target = classifyCheckoutUrl(url, checkout.returnUrl);
    if (target === 'exit') {
      onExit();
    } else if (target === 'external') {
      system.openUrl(url).catch(error => crashReporter.recordError(error, 'checkout.openUrl'));
    }
    return target === 'page';
  }

  return (
    <Screen
      isFixed
      title={t('topup.checkoutTitle', {amount: formatAmount(checkout.amount)})}
      subtitle={t('topup.checkoutSubtitle')}>
      {hasLoadFailed ? (
        <EmptyState
          icon="cloud-alert-outline"
          tone="red"
          title={t('topup.checkoutFailedTitle')}
          body={t('topup.checkoutFailedBody')}
          action={{label: t('common:retry'), onPress: () => setHasLoadFailed(false)}}
        />
      ) : (
        <CheckoutView
          url={checkout.checkoutUrl}
          shouldLoadUrl={shouldLoadUrl}
          onLoadError={() => setHasLoadFailed(true)}
        />
      )}
    </Screen>
  );
}
