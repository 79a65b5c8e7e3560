import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteStop} from '@domain/documents/trip';
import {Button} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useDriverSession} from '../../data/driverSession';
import {getStopTrip} from '../../data/tripSteps';
import {useStopTrip} from '../../hooks/useStopTrip';
import {HandoverSheet} from './HandoverSheet';

/** The one action of a stop. It works without signal. `isInList` suits a row of the stop list. */
export function StopAction(props: {stop: RouteStop; isInList?: boolean}): ReactElement | null {
  const {stop, isInList} = props;
  const {t} = useTranslation('driver');
  const {stepQueue} = useDriverSession();
  const {resource, task} = useStopTrip(stop);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const arrive = useAction(() =>
    stepQueue.submit({name: 'markArrived', request: getStopTrip(stop)}),
  );
  const trip = resource.data;
  if (task === 'later' || !trip) {
    return null;
  }
  const fullLabel =
    task === 'start' || task === 'complete' ? t(`stop.${task}.${trip.kind}`) : t(`stop.${task}`);
  const label = isInList ? t(`stop.short.${task}`) : fullLabel;
  return (
    <>
      <Button
        isCompact={isInList}
        variant={isInList || task === 'return' ? 'secondary' : 'primary'}
        label={label}
        accessibilityLabel={
          isInList ? t('stop.actionFor', {action: label, name: trip.requester.name}) : label
        }
        isPending={arrive.isPending}
        onPress={task === 'arrive' ? arrive.run : () => setIsSheetOpen(true)}
      />
      <HandoverSheet
        trip={trip}
        step={stop.action === 'pickup' ? 'start' : 'complete'}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
