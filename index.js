import {AppRegistry} from 'react-native';
import {connectToFirebase} from '@/adapters/firebaseClients';
import {createNativeDependencies} from '@/adapters/nativeDependencies';
import {App} from '@/app/App';
import {name, version} from './app.json';

const dependencies = createNativeDependencies(connectToFirebase(), version);

AppRegistry.registerComponent(name, () => () => <App dependencies={dependencies} />);
