import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useDependencies} from '@/di';
import {useAccount} from '@/shared/account';
import {SheetBannerContext} from '@/shared/design-system';
import {useServices} from '@/shared/services';
import {OfferBanner} from './components/offer/OfferBanner';
import {OfferOverlay} from './components/offer/OfferOverlay';
import {createDriverSession, DriverSessionContext} from './data/driverSession';
import {useLocationPublishing} from './hooks/useLocationPublishing';
import {useOfferSource} from './hooks/useOfferSource';
import {useRouteTracking} from './hooks/useRouteTracking';

function DriverModeLayer(): ReactElement {
  useRouteTracking();
  useLocationPublishing();
  useOfferSource();
  return <OfferOverlay />;
}

/** Runs the driver's location, requests and queued steps, whichever screen is open. */
export function DriverProvider({children}: {children: ReactNode}): ReactElement {
  const dependencies = useDependencies();
  const services = useServices();
  const {id: userId, mode} = useAccount().user;
  const [session] = useState(() => createDriverSession(userId, dependencies, services));

  useEffect(() => session.stepQueue.start(), [session]);
  useEffect(() => {
    if (mode === 'rider' && session.shift.isActive.getSnapshot()) {
      session.shift.setActive(false);
    }
  }, [session, mode]);

  return (
    <DriverSessionContext value={session}>
      <SheetBannerContext value={OfferBanner}>{children}</SheetBannerContext>
      {mode === 'driver' && <DriverModeLayer />}
    </DriverSessionContext>
  );
}
