import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EVENT_TEXT_LIMITS, MAX_EVENT_LEAD_MS} from '@domain/seatRules';
import {MINUTE_MS} from '@domain/time';
import {DateTimeField} from '@/shared/components';
import {Column, DiscardGuard, Screen, SubmitButton, TextField} from '@/shared/design-system';
import {useAction, useRequestId} from '@/shared/firebase';
import type {ScreenProps} from '@/shared/navigation';
import {useNow, useServices} from '@/shared/services';
import {CampusLandmarkField} from '../components/CampusLandmarkField';

export function EditEventScreen({navigation, route}: ScreenProps<'EditEvent'>): ReactElement {
  const {campus, event} = route.params;
  const {t} = useTranslation(['seats', 'common']);
  const {server} = useServices();
  const now = useNow(MINUTE_MS);
  const [newEventId] = useRequestId();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [initialDraft] = useState({
    title: event?.title ?? '',
    description: event?.description ?? '',
    startsAt: event?.startsAt ?? null,
    venue: event?.venue ?? null,
  });
  const [draft, setDraft] = useState(initialDraft);
  const {title, description, startsAt, venue} = draft;
  const hasTitle = title.trim() !== '';

  const saving = useAction(async () => {
    setIsSubmitted(true);
    if (!hasTitle || startsAt === null || venue === null) {
      return;
    }
    const eventId = event?.id ?? newEventId;
    const fields = {title, description, startsAt, venueLandmarkId: venue.id};
    await server.call('saveEvent', {campusId: campus.id, eventId, ...fields});
    // For a new event, `popTo` finds no such screen and replaces this one.
    navigation.popTo('AdminEvent', {campus, eventId});
  });

  const footer = (
    <SubmitButton
      label={event ? t('common:save') : t('admin.createEvent')}
      error={saving.error}
      isPending={saving.isPending}
      onPress={saving.run}
    />
  );
  return (
    <Screen isPlain title={t(event ? 'admin.editEvent' : 'admin.newEvent')} footer={footer}>
      <Column gap="lg">
        <TextField
          label={t('admin.name')}
          autoCapitalize="words"
          maxLength={EVENT_TEXT_LIMITS.title}
          returnKeyType="done"
          error={isSubmitted && !hasTitle ? t('admin.nameMissing') : undefined}
          value={title}
          onChangeText={text => setDraft({...draft, title: text})}
        />
        <DateTimeField
          mode="dateTime"
          label={t('admin.startsAt')}
          hint={t('admin.startsAtHint')}
          timeZone={campus.timeZone}
          minimum={now}
          maximum={now + MAX_EVENT_LEAD_MS}
          error={isSubmitted && startsAt === null ? t('required') : undefined}
          value={startsAt}
          onChange={time => setDraft({...draft, startsAt: time})}
        />
        <CampusLandmarkField
          label={t('admin.venue')}
          campusId={campus.id}
          error={isSubmitted && venue === null ? t('required') : undefined}
          value={venue}
          onChange={landmark => setDraft({...draft, venue: landmark})}
        />
        <TextField
          multiline
          label={t('admin.description')}
          maxLength={EVENT_TEXT_LIMITS.description}
          value={description}
          onChangeText={text => setDraft({...draft, description: text})}
        />
      </Column>
      <DiscardGuard hasUnsavedInput={draft !== initialDraft} />
    </Screen>
  );
}
