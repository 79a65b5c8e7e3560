import {useTranslation} from 'react-i18next';
import {useAccount} from '@/shared/account';
import {useAction, type Action} from '@/shared/firebase';
import {useServices} from '@/shared/services';

export interface ModeSwitch extends Action<[]> {
  /** False for a user who has never applied to drive. */
  isAvailable: boolean;
  /** The name of the mode that `run` switches to, such as `Driver mode`. */
  label: string;
}

export function useModeSwitch(): ModeSwitch {
  const {t} = useTranslation('driver');
  const {server} = useServices();
  const {user} = useAccount();
  const mode = user.mode === 'driver' ? 'rider' : 'driver';
  const action = useAction(() => server.call('setUserMode', {mode}));
  return {
    ...action,
    isAvailable: user.mode === 'driver' || user.driverStatus !== 'none',
    label: t(mode === 'driver' ? 'mode.driver' : `mode.${user.role}`),
  };
}
