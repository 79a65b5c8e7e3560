import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_PHONE_LENGTH, MAX_SHORT_NAME_LENGTH} from '@domain/campusRules';
import type {CountryCode} from '@domain/documents/campus';
import {MAX_ID_NUMBER_LENGTH} from '@domain/idNumber';
import {MAX_PATTERN_LENGTH} from '@domain/idPattern';
import {TEXT_LIMITS} from '@domain/text';
import {
  Column,
  DetailRow,
  Divider,
  FieldFrame,
  Row,
  SectionTitle,
  SegmentedChoice,
  TextField,
} from '@/shared/design-system';
import type {CampusValues} from '../forms/formValues';
import type {FormFields} from '../hooks/useEditorForm';
import {CoordinatesField} from './CoordinatesField';
import {PatternTester} from './PatternTester';

const COUNTRY_CODES: CountryCode[] = ['NG', 'GH'];
const NAME_INPUT = {autoCapitalize: 'words', maxLength: TEXT_LIMITS.name} as const;
const PATTERN_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  maxLength: MAX_PATTERN_LENGTH,
} as const;

interface CampusFieldsProps {
  form: Pick<FormFields<CampusValues>, 'values' | 'bindText' | 'getError'>;
  /** Undefined when the country can no longer change. */
  onCountryChange?: (countryCode: CountryCode) => void;
}

export function CampusFields({form, onCountryChange}: CampusFieldsProps): ReactElement {
  const {t} = useTranslation('admin');
  const {countryCode, idRegex, staffIdRegex} = form.values;
  return (
    <>
      <TextField label={t('campus.name')} {...NAME_INPUT} {...form.bindText('name')} />
      <Row gap="md" align="flex-start">
        <Column fill>
          <TextField
            label={t('campus.shortName')}
            autoCapitalize="characters"
            maxLength={MAX_SHORT_NAME_LENGTH}
            {...form.bindText('shortName')}
          />
        </Column>
        <Column fill>
          <TextField label={t('campus.city')} {...NAME_INPUT} {...form.bindText('city')} />
        </Column>
      </Row>
      <FieldFrame
        label={t('campus.country')}
        isLabelHidden={!onCountryChange}
        hint={t('campus.countryHint')}
        error={form.getError('countryCode')}>
        {onCountryChange ? (
          <SegmentedChoice
            label={t('campus.country')}
            choices={COUNTRY_CODES.map(value => ({value, label: t(`campus.countries.${value}`)}))}
            value={countryCode}
            onChange={onCountryChange}
          />
        ) : (
          <DetailRow label={t('campus.country')} value={t(`campus.countries.${countryCode}`)} />
        )}
      </FieldFrame>
      <CoordinatesField label={t('campus.center')} {...form.bindText('coordinates')} />
      <TextField
        label={t('campus.securityPhone')}
        hint={t('campus.securityPhoneHint')}
        icon="shield-outline"
        inputMode="tel"
        maxLength={MAX_PHONE_LENGTH}
        {...form.bindText('securityPhone')}
      />
      <TextField
        label={t('campus.roadDistanceFactor')}
        hint={t('campus.roadDistanceFactorHint')}
        inputMode="decimal"
        maxLength={6}
        {...form.bindText('roadDistanceFactor')}
      />
      <Divider />
      <SectionTitle title={t('campus.idFormats')} />
      <TextField
        label={t('campus.idRegex')}
        hint={t('campus.idRegexHint')}
        {...PATTERN_INPUT}
        {...form.bindText('idRegex')}
      />
      <TextField
        label={t('campus.idExample')}
        hint={t('campus.idExampleHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_ID_NUMBER_LENGTH}
        {...form.bindText('idExample')}
      />
      <TextField
        label={t('campus.staffIdRegex')}
        {...PATTERN_INPUT}
        {...form.bindText('staffIdRegex')}
      />
      <PatternTester idRegex={idRegex} staffIdRegex={staffIdRegex} />
    </>
  );
}
