import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {VEHICLE_TYPES, type Vehicle} from '@domain/documents/user';
import {VEHICLE_SEATS, VEHICLE_TEXT_LIMITS} from '@domain/driverApplication';
import {ImageField} from '@/features/images';
import {useAccount} from '@/shared/account';
import {
  AppText,
  Column,
  DiscardGuard,
  FieldFrame,
  InlineNotice,
  Screen,
  SegmentedChoice,
  Stepper,
  SubmitButton,
  TextField,
} from '@/shared/design-system';
import {useApplicationForm, type ApplicationFormState} from '../hooks/useApplicationForm';

function VehicleFields({form}: {form: ApplicationFormState}): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const {countryCode} = useAccount().campus;
  const {draft, errors, changeDraft} = form;
  const colourInput = useRef<TextInput>(null);
  const plateInput = useRef<TextInput>(null);
  return (
    <>
      <FieldFrame label={t('application.type')}>
        <SegmentedChoice
          label={t('application.type')}
          choices={VEHICLE_TYPES.map(value => ({
            value,
            label: t(`common:vehicleType.${value}`),
          }))}
          value={draft.type}
          onChange={form.changeType}
        />
      </FieldFrame>
      <Stepper
        label={t('application.seats')}
        minimum={1}
        maximum={VEHICLE_SEATS[draft.type].maximum}
        value={draft.seats}
        onChange={seats => changeDraft({seats})}
      />
      <TextField
        label={t('application.make')}
        placeholder={t('application.makePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={VEHICLE_TEXT_LIMITS.make}
        returnKeyType="next"
        submitBehavior="submit"
        error={errors.make}
        value={draft.make}
        onChangeText={make => changeDraft({make})}
        onSubmitEditing={() => colourInput.current?.focus()}
      />
      <TextField
        ref={colourInput}
        label={t('application.colour')}
        placeholder={t('application.colourPlaceholder')}
        autoCapitalize="words"
        maxLength={VEHICLE_TEXT_LIMITS.colour}
        returnKeyType="next"
        submitBehavior="submit"
        error={errors.colour}
        value={draft.colour}
        onChangeText={colour => changeDraft({colour})}
        onSubmitEditing={() => plateInput.current?.focus()}
      />
      <TextField
        ref={plateInput}
        label={t('application.plate')}
        placeholder={t(`application.platePlaceholder.${countryCode}`)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={VEHICLE_TEXT_LIMITS.plate}
        returnKeyType="done"
        error={errors.plate}
        value={draft.plate}
        onChangeText={plate => changeDraft({plate})}
      />
    </>
  );
}

interface ApplicationFormProps {
  previous: Vehicle | null;
  onSent: () => void;
}

export function ApplicationForm({previous, onSent}: ApplicationFormProps): ReactElement {
  const {t} = useTranslation('account');
  const form = useApplicationForm(previous, onSent);
  const {errors, submit} = form;
  const footer = (
    <SubmitButton
      label={t(previous ? 'application.resubmit' : 'application.submit')}
      // The first invalid field can be scrolled out of view.
      footnote={Object.values(errors).some(Boolean) ? t('application.checkFields') : undefined}
      error={submit.error}
      isPending={submit.isPending}
      onPress={submit.run}
    />
  );
  return (
    <Screen isPlain title={t('application.title')} footer={footer}>
      <Column gap="lg">
        {previous?.rejectionReason ? (
          <InlineNotice
            tone="red"
            title={t('application.rejectedTitle')}
            text={previous.rejectionReason}
          />
        ) : (
          <AppText>{t('application.intro')}</AppText>
        )}
        <VehicleFields form={form} />
        <ImageField
          label={t('application.licence')}
          hint={t('application.licenceHint')}
          error={errors.licence}
          upload={form.licence}
        />
        <ImageField
          label={t('application.photo')}
          hint={t('application.photoHint')}
          error={errors.photo}
          upload={form.photo}
        />
      </Column>
      <DiscardGuard hasUnsavedInput={form.hasUnsavedPhoto} />
    </Screen>
  );
}
