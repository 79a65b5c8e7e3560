import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {toTripReference, tripPaths, type Trip, type TripReference} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import {isParcelReturning} from '@domain/tripProgress';
import {
  AppText,
  Button,
  Column,
  ConfirmDialog,
  createThemedStyles,
  Icon,
  IconButton,
  radii,
  Row,
  space,
} from '@/shared/design-system';
import {useAction, useDocument} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';
import {useServices} from '@/shared/services';
import {useTripOutcomeText} from '../hooks/useTripOutcomeText';
import {CashChoice} from './stops/CashChoice';

/** For a cash trip that the requester ended before the driver could report the payment. */
function CashReportButton({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation('driver');
  const {server} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [isCashReceived, setIsCashReceived] = useState(true);
  const request = {...toTripReference(trip), pinAttempt: null, imageId: null, isCashReceived};
  const report = useAction(() => server.call('completeTrip', request));
  return (
    <>
      <Button variant="text" label={t('cash.report')} onPress={() => setIsOpen(true)} />
      <ConfirmDialog
        isOpen={isOpen}
        title={t('cash.report')}
        confirmLabel={t('cash.confirm')}
        onConfirm={report}
        onClose={() => setIsOpen(false)}>
        <CashChoice trip={trip} isCashReceived={isCashReceived} onChange={setIsCashReceived} />
      </ConfirmDialog>
    </>
  );
}

interface EndedTripCardProps {
  reference: TripReference;
  onRate(trip: Trip): void;
  onDismiss(): void;
}

function EndedTripSummary({
  trip,
  reference,
  onRate,
  onDismiss,
}: EndedTripCardProps & {trip: Trip}): ReactElement {
  const {t} = useTranslation('driver');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const outcomeText = useTripOutcomeText(trip);
  const isCompleted = trip.state === 'completed';
  const title = t(`ended.${isCompleted ? 'completed' : 'cancelled'}.${trip.kind}`);
  const needsCashReport = trip.paymentMethod === 'cash' && trip.isCashReceived === null;
  return (
    <Column style={styles.card}>
      <Row gap="sm" align="flex-start">
        <Row fill gap="sm" align="flex-start" aria-live="polite" style={styles.summary}>
          <Icon
            name={isCompleted ? 'check-circle' : 'close-circle'}
            size={24}
            color={isCompleted ? 'green' : 'red'}
          />
          <Column fill>
            <AppText variant="section">
              {isCompleted && isParcelReturning(trip) ? t('ended.returned') : title}
            </AppText>
            <AppText>{outcomeText}</AppText>
          </Column>
        </Row>
        <IconButton icon="close" color="muted" label={t('ended.dismiss')} onPress={onDismiss} />
      </Row>
      <Row wrap gap="sm" style={styles.actions}>
        {isCompleted && needsCashReport && <CashReportButton trip={trip} />}
        {isCompleted && !trip.isRatedByDriver && (
          <Button
            variant="text"
            label={t('ended.rate', {name: getFirstName(trip.requester.name)})}
            onPress={() => onRate(trip)}
          />
        )}
        <Button
          variant="text"
          label={t('ended.receipt')}
          onPress={() => navigation.navigate('TripReceipt', reference)}
        />
      </Row>
    </Column>
  );
}

/** Renders nothing for a trip that the driver gave up, which they can no longer read. */
export function EndedTripCard(props: EndedTripCardProps): ReactElement | null {
  const trip = useDocument(tripPaths.trip(props.reference), {isCached: true}).data;
  return trip && !trip.isActive ? <EndedTripSummary {...props} trip={trip} /> : null;
}

const useStyles = createThemedStyles(palette => ({
  card: {borderRadius: radii.card, borderWidth: 1, borderColor: palette.border},
  summary: {paddingTop: space.md, paddingLeft: space.md},
  // Aligns the first button's label with the title.
  actions: {paddingLeft: space.md + space.xxl},
}));
