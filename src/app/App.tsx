import {useEffect, useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {DependenciesContext, type AppDependencies} from '@/di';
import {createI18n} from '@/shared/i18n/createI18n';
import {createServices} from '@/shared/services/createServices';
import {ServicesContext} from '@/shared/services/useServices';
import {CrashBoundary} from './CrashBoundary';
import {SessionRouter} from './SessionRouter';
import {ThemeRoot} from './ThemeRoot';

export function App({dependencies}: {dependencies: AppDependencies}): ReactElement | null {
  const {SafeAreaRoot, crashReporter, system} = dependencies;
  const [i18n] = useState(createI18n);
  const [services] = useState(() => createServices(dependencies));
  const [isStorageLoaded, setIsStorageLoaded] = useState(false);

  useEffect(() => {
    void services.localStore
      .load()
      .catch(error => crashReporter.recordError(error, 'LocalStore.load'))
      .then(() => setIsStorageLoaded(true));
    return services.connection.start();
  }, [services, crashReporter]);

  useEffect(() => {
    if (isStorageLoaded) {
      system.hideSplashScreen();
    }
  }, [isStorageLoaded, system]);

  if (!isStorageLoaded) {
    return null;
  }
  return (
    <DependenciesContext value={dependencies}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaRoot>
            <ThemeRoot>
              <CrashBoundary crashReporter={crashReporter}>
                <SessionRouter />
              </CrashBoundary>
            </ThemeRoot>
          </SafeAreaRoot>
        </I18nextProvider>
      </ServicesContext>
    </DependenciesContext>
  );
}
