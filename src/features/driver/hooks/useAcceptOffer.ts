import {StackActions} from '@react-navigation/native';
import {toTripReference, type TripRequest} from '@domain/documents/trip';
import {hasErrorCode} from '@domain/errors';
import {useDependencies} from '@/di';
import {useAction, type Action} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';
import {useServices} from '@/shared/services';
import {useDriverSession} from '../data/driverSession';

export function useAcceptOffer(request: TripRequest): Action<[]> {
  const {system} = useDependencies();
  const {server} = useServices();
  const {offers, publisher, shift} = useDriverSession();
  const navigation = useAppNavigation();

  function callAcceptTrip(): Promise<void> {
    const fix = publisher.position.getSnapshot();
    const position = fix && {lat: fix.lat, lng: fix.lng};
    return server.call('acceptTrip', {...toTripReference(request), position});
  }

  async function sendAcceptance(): Promise<void> {
    try {
      await callAcceptTrip();
    } catch (error) {
      // After a loss of signal, the card can open before the presence has been written again.
      if (!hasErrorCode(error, 'driverOffline') || (await shift.goOnline()) !== null) {
        throw error;
      }
      await callAcceptTrip();
    }
  }

  function showDriveTab(): void {
    const stackedScreenCount = navigation.getState().index;
    if (stackedScreenCount > 0) {
      // A pop, unlike `navigate`, lets a form ask before it discards typed text.
      navigation.dispatch(StackActions.pop(stackedScreenCount));
    }
    if (navigation.getState().index === 0) {
      navigation.navigate('Tabs', {screen: 'Drive'});
    }
  }

  return useAction(async () => {
    await offers.accept(sendAcceptance);
    system.playHaptic('success');
    showDriveTab();
  });
}
