import type {KeyValueStorage} from '@/di';

export function createBrowserStorage(deviceName: string): KeyValueStorage {
  const prefix = `${deviceName}/`;
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, localStorage.getItem(prefix + key)])),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeMany: async keys => keys.forEach(key => localStorage.removeItem(prefix + key)),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
