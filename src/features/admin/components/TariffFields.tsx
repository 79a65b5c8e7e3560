import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TARIFF_AMOUNT_FIELDS} from '@domain/campusRules';
import type {Currency} from '@domain/money';
import {AmountField} from '@/shared/components';
import {AppText, Column, Row, TextField} from '@/shared/design-system';
import type {TariffValues} from '../forms/formValues';
import type {FormFields} from '../hooks/useEditorForm';

interface TariffFieldsProps {
  form: Pick<FormFields<TariffValues>, 'bindText'>;
  currency: Currency;
}

export function TariffFields({form, currency}: TariffFieldsProps): ReactElement {
  const {t} = useTranslation('admin');
  const renderAmount = (field: (typeof TARIFF_AMOUNT_FIELDS)[number]): ReactElement => (
    <Column fill>
      <AmountField label={t(`fares.${field}`)} currency={currency} {...form.bindText(field)} />
    </Column>
  );
  const renderFactor = (
    field: 'charterMultiplier' | 'guestSurchargePct',
    unit: string,
  ): ReactElement => (
    <Column fill>
      <TextField
        label={t(`fares.${field}`)}
        inputMode="decimal"
        maxLength={6}
        trailing={<AppText color="muted">{unit}</AppText>}
        {...form.bindText(field)}
      />
    </Column>
  );
  return (
    <>
      <Row gap="md" align="flex-start">
        {renderAmount('baseFare')}
        {renderAmount('perKmFare')}
      </Row>
      <Row gap="md" align="flex-start">
        {renderFactor('charterMultiplier', t('fares.times'))}
        {renderFactor('guestSurchargePct', '%')}
      </Row>
      <Row gap="md" align="flex-start">
        {renderAmount('urgentSurcharge')}
        {renderAmount('cancellationFee')}
      </Row>
      <AmountField
        label={t('fares.cashRoundingUnit')}
        hint={t('fares.cashRoundingHint')}
        currency={currency}
        {...form.bindText('cashRoundingUnit')}
        returnKeyType="done"
      />
    </>
  );
}
