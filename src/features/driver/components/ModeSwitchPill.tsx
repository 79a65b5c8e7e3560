import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '@/shared/account';
import {ErrorNotice, FloatingPill, Sheet} from '@/shared/design-system';
import {useModeSwitch} from '../hooks/useModeSwitch';

/** Floats on a map. In rider mode it shows only for an approved driver. */
export function ModeSwitchPill(): ReactElement | null {
  const {t} = useTranslation('driver');
  const {user} = useAccount();
  const {label, run, isPending, error, clearError} = useModeSwitch();
  if (user.mode === 'rider' && user.driverStatus !== 'approved') {
    return null;
  }
  return (
    <>
      <FloatingPill
        icon="swap-horizontal"
        label={isPending ? t('mode.switching') : label}
        accessibilityLabel={t('mode.switchTo', {mode: label})}
        onPress={run}
      />
      <Sheet isOpen={error !== null} title={t('mode.failed')} onClose={clearError}>
        <ErrorNotice error={error} />
      </Sheet>
    </>
  );
}
