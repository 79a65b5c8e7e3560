import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {InitialState} from '@react-navigation/native';
import {campusPaths} from '@domain/documents/campus';
import {userPaths, type UserAccount} from '@domain/documents/user';
import {useDependencies} from '@/di';
import {OnboardingNavigator, SignInNavigator} from '@/features/signIn';
import {AccountContext} from '@/shared/account';
import {BrandMark, Button, Column, PendingState, Skeleton} from '@/shared/design-system';
import {useDocument, type Resource} from '@/shared/firebase';
import {NavigationRoot} from './NavigationRoot';
import {SignedInNavigator} from './SignedInNavigator';
import {useReachabilityReport} from './useServerContact';
import {useSessionUserId} from './useSessionUserId';
import {useSignOutOnDeletion} from './useSignOutOnDeletion';

/** Reopening the app returns a rider to their active ride. */
function getLaunchState({mode, activeTrips}: UserAccount): InitialState | undefined {
  const ride = activeTrips.find(({kind}) => kind === 'ride');
  return ride && mode === 'rider'
    ? {routes: [{name: 'Tabs'}, {name: 'Trip', params: ride}]}
    : undefined;
}

function LaunchScreen({resource}: {resource: Resource<unknown>}): ReactElement {
  const {t} = useTranslation('signIn');
  const {auth} = useDependencies().firebase;
  const skeleton = (
    <Skeleton>
      <BrandMark size={88} />
    </Skeleton>
  );
  return (
    <Column fill align="center" justify="center">
      <Column>
        <PendingState error={resource.error} onRetry={resource.retry} skeleton={skeleton} />
        {resource.error && (
          <Button variant="text" label={t('onboarding.signOut')} onPress={() => auth.signOut()} />
        )}
      </Column>
    </Column>
  );
}

function AccountRouter({userId}: {userId: string}): ReactElement {
  const userResource = useDocument(userPaths.user(userId), {isCached: true});
  const user = userResource.data;
  const campusPath = user ? campusPaths.campus(user.campusId) : null;
  const campusResource = useDocument(campusPath, {isCached: true});
  const campus = campusResource.data;
  const account = useMemo(() => (user && campus ? {user, campus} : null), [user, campus]);
  useReachabilityReport(userResource.isStale);
  const isDeleted = useSignOutOnDeletion(user);

  if (user === null && !isDeleted) {
    return (
      <NavigationRoot key="onboarding">
        <OnboardingNavigator />
      </NavigationRoot>
    );
  }
  if (account === null) {
    return <LaunchScreen resource={user ? campusResource : userResource} />;
  }
  return (
    <AccountContext value={account}>
      <NavigationRoot initialState={getLaunchState(account.user)}>
        <SignedInNavigator />
      </NavigationRoot>
    </AccountContext>
  );
}

/** The route follows from the session: signed out, not onboarded, or ready. */
export function SessionRouter(): ReactElement {
  const userId = useSessionUserId();
  return userId === null ? (
    <NavigationRoot>
      <SignInNavigator />
    </NavigationRoot>
  ) : (
    <AccountRouter key={userId} userId={userId} />
  );
}
