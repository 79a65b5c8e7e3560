import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DisputeDetails, DisputeTarget} from '@domain/callables/disputes';
import {getDisputedAmount} from '@domain/disputeRules';
import type {DisputeOutcome} from '@domain/documents/dispute';
import {formatMoney, parseAmount, type Currency, type MinorUnits} from '@domain/money';
import {useAction, useRequestId, type Action} from '@/shared/firebase';
import {useServices} from '@/shared/services';

export interface DecisionFormState {
  disputedAmount: MinorUnits;
  outcome: DisputeOutcome | null;
  setOutcome(outcome: DisputeOutcome): void;
  splitText: string;
  setSplitText(text: string): void;
  /** Null until the outcome, and the amount of a split, are valid. */
  refundAmount: MinorUnits | null;
  reason: string;
  setReason(reason: string): void;
  /** Empty until the first submission. */
  errors: Partial<Record<'outcome' | 'split' | 'reason', string>>;
  submit: Action<[]>;
}

function parseSplit(text: string, currency: Currency, total: MinorUnits): MinorUnits | null {
  const parsed = parseAmount(text, currency);
  const isInRange = parsed.problem === undefined && parsed.amount > 0 && parsed.amount < total;
  return isInRange ? parsed.amount : null;
}

export function useDecisionForm(
  target: DisputeTarget,
  {subject: {currency}, hold, reports}: DisputeDetails,
): DecisionFormState {
  const {t} = useTranslation('disputes');
  const {server} = useServices();
  const [decisionId] = useRequestId();
  const [chosenOutcome, setOutcome] = useState<DisputeOutcome | null>(null);
  const [splitText, setSplitText] = useState('');
  const [reason, setReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const disputedAmount = getDisputedAmount(hold);
  const outcome = disputedAmount === 0 ? 'close' : chosenOutcome;
  const refundAmounts = {
    refund: disputedAmount,
    release: 0,
    split: parseSplit(splitText, currency, disputedAmount),
    close: 0,
  };
  const refundAmount = outcome === null ? null : refundAmounts[outcome];
  const amount = formatMoney(disputedAmount, currency);
  const errors = {
    outcome: outcome === null ? t('admin.decide.outcomeMissing') : undefined,
    split: refundAmounts.split === null ? t('admin.decide.splitInvalid', {amount}) : undefined,
    reason: reason.trim() === '' ? t('admin.decide.reasonMissing') : undefined,
  };

  const submit = useAction(async () => {
    setIsSubmitted(true);
    if (refundAmount !== null && errors.reason === undefined) {
      const decision = {decisionId, reportCount: reports.length, refundAmount, reason};
      await server.call('decideDispute', {...target, ...decision});
    }
  });

  return {
    disputedAmount,
    outcome,
    setOutcome,
    splitText,
    setSplitText,
    refundAmount,
    reason,
    setReason,
    errors: isSubmitted ? errors : {},
    submit,
  };
}
