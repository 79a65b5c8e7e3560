import {useIsFocused} from '@react-navigation/native';
import type {CallableResponse} from '@domain/callables';
import {MINUTE_MS} from '@domain/time';
import {useServerData} from '@/shared/firebase';
import {useIsOnline} from '@/shared/services';

/** Undefined while it is unknown. It refreshes only while its screen is in focus. */
export function useDriverAvailability(
  pickupId: string | null,
): CallableResponse<'getDriverAvailability'> | undefined {
  const isFocused = useIsFocused();
  const {data} = useServerData('getDriverAvailability', isFocused ? {pickupId} : null, MINUTE_MS);
  return useIsOnline() ? data : undefined;
}
