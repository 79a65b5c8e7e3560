import {useEffect, useState, type ReactElement} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {formatAmountDigits} from '@domain/money';
import {getCoveringTopup} from '@domain/paymentRules';
import {useAccount, useWallet} from '@/shared/account';
import type {ScreenProps} from '@/shared/navigation';
import {TopupAmountStep} from '../components/TopupAmountStep';
import {TopupCheckoutStep} from '../components/TopupCheckoutStep';
import {TopupResultStep} from '../components/TopupResultStep';
import {useTopup} from '../hooks/useTopup';

/** The three steps share one route, so that going back from any of them reaches the caller. */
export function TopUpScreen({navigation, route}: ScreenProps<'TopUp'>): ReactElement {
  const debt = useWallet().data?.debt ?? 0;
  // A credit repays the wallet's debt before it can pay for the booking.
  const shortfall = route.params && route.params.shortfall + debt;
  const {currency} = useAccount().campus;
  const flow = useTopup();
  const [amountText, setAmountText] = useState(
    shortfall === undefined ? '' : formatAmountDigits(getCoveringTopup(shortfall, currency)),
  );

  const isFocused = useIsFocused();
  const isShortfallCovered = shortfall !== undefined && flow.topup?.status === 'success';
  useEffect(() => {
    if (isShortfallCovered && isFocused) {
      navigation.goBack();
    }
  }, [isShortfallCovered, isFocused, navigation]);

  if (flow.checkout === null) {
    return (
      <TopupAmountStep
        flow={flow}
        shortfall={shortfall}
        amountText={amountText}
        onChangeAmountText={setAmountText}
      />
    );
  }
  return flow.isCheckoutOpen ? (
    <TopupCheckoutStep checkout={flow.checkout} onExit={flow.closeCheckout} />
  ) : (
    <TopupResultStep flow={flow} />
  );
}
