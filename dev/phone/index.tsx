import type {ReactElement} from 'react';
import {AppRegistry, Platform} from 'react-native';
import Config from 'react-native-config';
import {createSessionPersistence} from '@/adapters/firebaseClients';
import {createNativeDependencies} from '@/adapters/nativeDependencies';
import {WebViewCheckout} from '@/adapters/WebViewCheckout';
import {App} from '@/app/App';
import type {AppDependencies, CheckoutViewProps} from '@/di';
import {name, version} from '../../app.json';
import {connectToEmulators} from '../appFakes/connectToEmulators';
import {getPorts, LOOPBACK_HOST} from '../ports';

// Android reaches this computer's loopback address through `adb reverse`; the iOS simulator shares it.
const host = (Platform.OS === 'ios' && Config.IPHONE_DEV_HOST) || LOOPBACK_HOST;

function LocalCheckout(props: CheckoutViewProps): ReactElement {
  return <WebViewCheckout {...props} url={props.url.replace(LOOPBACK_HOST, host)} />;
}

const firebase = connectToEmulators({
  appName: 'phone',
  host,
  ports: getPorts(0),
  persistence: createSessionPersistence(),
});

const dependencies: AppDependencies = {
  ...createNativeDependencies(firebase, `${version}-dev`),
  CheckoutView: LocalCheckout,
  crashReporter: {
    recordError: (error, operation) => console.error(`${operation} failed.`, error),
    setUserId: () => undefined,
  },
};

AppRegistry.registerComponent(name, () => () => <App dependencies={dependencies} />);
