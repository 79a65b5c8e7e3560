import {useEffect, useState, type ReactElement} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {formatAmountDigits} from '@domain/money';
import {getCoveringTopup} from '@domain/paymentRules';
import {useAccount} from '@/shared/account';
import type {ScreenProps} from '@/shared/navigation';
import {TopupAmountStep} from '../components/TopupAmountStep';
import {TopupCheckoutStep} from '../components/TopupCheckoutStep';
import {TopupResultStep} from '../components/TopupResultStep';
import {useTopup} from '../hooks/useTopup';

/** The three steps share one route, so that going back from any of them reaches the caller. */
export function TopUpScreen({navigation, route}: ScreenProps<'TopUp'>): ReactElement {
  const shortfall = route.params?.shortfall;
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
