import {LocalStore} from '@/shared/storage/LocalStore';

/** A store whose values last as long as the instance. */
export function createLocalStore(): LocalStore {
  return new LocalStore(
    {
      getItem: async () => null,
      getMany: async () => ({}),
      getAllKeys: async () => [],
      setItem: async () => undefined,
      removeMany: async () => undefined,
    },
    {recordError: jest.fn(), setUserId: jest.fn()},
  );
}
