import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DisputeDetails, DisputeSubject, DisputeTarget} from '@domain/callables/disputes';
import {MAX_DECISION_REASON_LENGTH} from '@domain/disputeRules';
import {formatMoney} from '@domain/money';
import {AmountField} from '@/shared/components';
import {
  Column,
  DiscardGuard,
  FieldFrame,
  InlineNotice,
  OptionCard,
  Sheet,
  SubmitButton,
  TextField,
} from '@/shared/design-system';
import {useDecisionForm, type DecisionFormState} from '../hooks/useDecisionForm';

function getNoMoneyCause(subject: DisputeSubject): 'payment' | 'cash' | 'refunded' {
  if (subject.payment !== null) {
    return 'payment';
  }
  return subject.paymentMethod === 'cash' ? 'cash' : 'refunded';
}

function OutcomeFields(props: {details: DisputeDetails; form: DecisionFormState}): ReactElement {
  const {details, form} = props;
  const {t} = useTranslation('disputes');
  const {currency, driverId} = details.subject;
  const {disputedAmount, refundAmount} = form;
  const amount = formatMoney(disputedAmount, currency);
  const outcomes =
    driverId === null ? (['refund'] as const) : (['refund', 'release', 'split'] as const);
  return (
    <>
      <FieldFrame isLabelHidden label={t('admin.decide.outcome')} error={form.errors.outcome}>
        <Column role="radiogroup" aria-label={t('admin.decide.outcome')} gap="sm">
          {outcomes.map(outcome => (
            <OptionCard
              key={outcome}
              title={t(`admin.decide.${outcome}`)}
              subtitle={t(`admin.decide.${outcome}Detail`, {amount})}
              isSelected={form.outcome === outcome}
              onPress={() => form.setOutcome(outcome)}
            />
          ))}
        </Column>
      </FieldFrame>
      {form.outcome === 'split' && (
        <AmountField
          label={t('admin.decide.splitAmount')}
          currency={currency}
          hint={
            refundAmount === null
              ? undefined
              : t('admin.decide.splitHint', {
                  amount: formatMoney(disputedAmount - refundAmount, currency),
                })
          }
          error={form.errors.split}
          value={form.splitText}
          onChangeText={form.setSplitText}
        />
      )}
      {details.hold?.state === 'resolved' && !!refundAmount && (
        <InlineNotice tone="yellow" text={t('admin.decide.paidNotice')} />
      )}
    </>
  );
}

interface DecisionButtonProps {
  target: DisputeTarget;
  details: DisputeDetails;
  /** Called when the admin leaves the sheet after a refusal, because the case may have changed. */
  onRefusal: () => void;
}

/** Opens the decision sheet. What the admin typed is kept while the sheet is closed. */
export function DecisionButton({target, details, onRefusal}: DecisionButtonProps): ReactElement {
  const {t} = useTranslation('disputes');
  const [isOpen, setIsOpen] = useState(false);
  const form = useDecisionForm(target, details);
  const {outcome, refundAmount, disputedAmount, submit} = form;
  const {subject} = details;
  const isActive = subject.payment === null && subject.endedAt === null;

  function closeSheet(): void {
    setIsOpen(false);
    if (submit.error) {
      submit.clearError();
      onRefusal();
    }
  }

  const submitLabel =
    outcome === null || refundAmount === null
      ? t('admin.decide.submit.unchosen')
      : t(`admin.decide.submit.${outcome}`, {
          refund: formatMoney(refundAmount, subject.currency),
          rest: formatMoney(disputedAmount - refundAmount, subject.currency),
        });
  const footer = (
    <SubmitButton
      label={submitLabel}
      // On a small screen the reason field can be scrolled out of view.
      footnote={form.errors.reason ?? t('admin.decide.final')}
      error={submit.error}
      isPending={submit.isPending}
      onPress={submit.run}
    />
  );
  return (
    <>
      <SubmitButton
        label={t('admin.decide.open')}
        disabledReason={isActive ? t('admin.decide.stillActive') : undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('admin.decide.title')} onClose={closeSheet} footer={footer}>
        {outcome === 'close' ? (
          <InlineNotice text={t(`admin.decide.noMoney.${getNoMoneyCause(subject)}`)} />
        ) : (
          <OutcomeFields details={details} form={form} />
        )}
        <TextField
          multiline
          label={t('admin.decide.reason')}
          hint={t('admin.decide.reasonHint')}
          maxLength={MAX_DECISION_REASON_LENGTH}
          error={form.errors.reason}
          value={form.reason}
          onChangeText={form.setReason}
        />
      </Sheet>
      <DiscardGuard hasUnsavedInput={form.reason.trim() !== ''} />
    </>
  );
}
