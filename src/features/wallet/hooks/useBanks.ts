import {useEffect, useMemo} from 'react';
import type {Bank} from '@domain/documents/payment';
import {DAY_MS, type EpochMs} from '@domain/time';
import {useServerData, type Resource} from '@/shared/firebase';
import {useServices} from '@/shared/services';
import type {StoredKey} from '@/shared/storage/LocalStore';

const BANK_LIST_KEY: StoredKey<{banks: Bank[]; fetchedAt: EpochMs} | null> = {
  scope: 'user',
  name: 'bankList',
  defaultValue: null,
};

/** The banks of the user's country. The stored list shows at once, and is reloaded after a day. */
export function useBanks(): Resource<Bank[]> {
  const {localStore, clock} = useServices();
  const {storedBanks, isFresh} = useMemo(() => {
    const storedList = localStore.get(BANK_LIST_KEY);
    const ageMs = clock.now() - (storedList?.fetchedAt ?? 0);
    return {storedBanks: storedList?.banks, isFresh: ageMs < DAY_MS};
  }, [localStore, clock]);
  const response = useServerData('listBanks', isFresh ? null : {});
  const loadedBanks = response.data?.banks;
  useEffect(() => {
    if (loadedBanks) {
      localStore.set(BANK_LIST_KEY, {banks: loadedBanks, fetchedAt: clock.now()});
    }
  }, [loadedBanks, localStore, clock]);
  return {...response, data: loadedBanks ?? storedBanks};
}
