import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getDecisionTime, MAX_SHUTTLE_OFFSET_MS} from '@domain/seatRules';
import {AmountField, DateTimeField} from '@/shared/components';
import {
  Column,
  DiscardGuard,
  InlineNotice,
  Screen,
  Stepper,
  SubmitButton,
} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import type {ScreenProps} from '@/shared/navigation';
import {CampusLandmarkField} from '../components/CampusLandmarkField';
import {DriverField} from '../components/DriverChoice';
import {useDeadlineText} from '../hooks/useDeadlineText';
import {useShuttleForm} from '../hooks/useShuttleForm';

export function EditShuttleScreen({route}: ScreenProps<'EditShuttle'>): ReactElement {
  const {campus, event, shuttle} = route.params;
  const {t} = useTranslation('seats');
  const formatters = useFormatters(campus);
  const formatDeadline = useDeadlineText(formatters);
  const form = useShuttleForm(route.params);
  const {draft, changeDraft, errors, price, saving} = form;
  const footer = (
    <SubmitButton
      label={t('admin.saveShuttle')}
      footnote={Object.values(errors).some(Boolean) ? t('checkFields') : undefined}
      disabledReason={form.isVehicleLoading ? t('admin.loadingVehicle') : undefined}
      error={saving.error}
      isPending={saving.isPending}
      onPress={saving.run}
    />
  );
  return (
    <Screen
      isPlain
      title={t(shuttle ? 'admin.editShuttle' : 'admin.addShuttle')}
      subtitle={`${event.title} · ${formatters.formatDayAndTime(event.startsAt)}`}
      footer={footer}>
      <Column gap="lg">
        <CampusLandmarkField
          label={t('admin.pickup')}
          campusId={campus.id}
          error={errors.meetingPoint}
          value={draft.meetingPoint}
          onChange={meetingPoint => changeDraft({meetingPoint})}
        />
        <DateTimeField
          mode="dateTime"
          label={t('offerForm.departAt')}
          timeZone={campus.timeZone}
          minimum={event.startsAt - MAX_SHUTTLE_OFFSET_MS}
          maximum={event.startsAt + MAX_SHUTTLE_OFFSET_MS}
          error={errors.departAt}
          value={draft.departAt}
          onChange={departAt => changeDraft({departAt})}
        />
        <DriverField
          label={t('admin.driver')}
          campusId={campus.id}
          error={errors.driver}
          driverId={draft.driverId}
          onChange={driverId => changeDraft({driverId})}
        />
        {draft.driverId !== null && (
          <>
            <Stepper
              label={t('order.seats')}
              minimum={1}
              maximum={form.maxSeats}
              value={form.seats}
              onChange={seats => changeDraft({seats})}
            />
            <Stepper
              label={t('admin.minSeats')}
              minimum={1}
              maximum={form.seats}
              value={form.minSeats}
              onChange={minSeats => changeDraft({minSeats})}
            />
          </>
        )}
        <AmountField
          label={t('offerForm.price')}
          currency={campus.currency}
          error={errors.price}
          value={price.text}
          onChangeText={price.setText}
        />
        {errors.departAt === undefined && (
          <InlineNotice
            icon="timer-sand"
            text={t('admin.decisionHint', {time: formatDeadline(getDecisionTime(draft))})}
          />
        )}
      </Column>
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </Screen>
  );
}
