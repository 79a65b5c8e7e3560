import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import {SECOND_MS} from '@domain/time';
import {useDependencies, type DevicePosition} from '@/di';
import {useServices} from '../services';
import type {StoredKey} from '../storage/LocalStore';

const HAS_ASKED_KEY: StoredKey<boolean> = {
  scope: 'device',
  name: 'hasAskedForLocation',
  defaultValue: false,
};

const MAX_REUSE_AGE_MS = 60 * SECOND_MS;

function getRecentPosition(position: DevicePosition | null): DevicePosition | null {
  return position && Date.now() - position.measuredAt <= MAX_REUSE_AGE_MS ? position : null;
}

/**
 * One position each time the screen gains focus or the app returns; null without permission or a
 * fix. It asks for permission once per installation. A new screen starts from the last minute's
 * position, so that it does not open empty and then change.
 */
export function useDevicePosition(): DevicePosition | null {
  const {location, crashReporter} = useDependencies();
  const {localStore, lastPosition} = useServices();
  const isFocused = useIsFocused();
  const [position, setPosition] = useState(() => getRecentPosition(lastPosition.getSnapshot()));

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    async function readPosition(): Promise<DevicePosition | null> {
      let permission = await location.getPermission();
      if (permission === 'denied' && !localStore.get(HAS_ASKED_KEY)) {
        localStore.set(HAS_ASKED_KEY, true);
        permission = await location.requestPermission();
      }
      return permission === 'granted' ? location.getPosition() : null;
    }
    function refreshPosition(): void {
      readPosition().then(
        newPosition => {
          lastPosition.set(newPosition);
          setPosition(newPosition);
        },
        error => crashReporter.recordError(error, 'readPosition'),
      );
    }
    refreshPosition();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refreshPosition();
      }
    });
    return () => subscription.remove();
  }, [isFocused, location, localStore, lastPosition, crashReporter]);

  return position;
}
