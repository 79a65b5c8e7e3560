export {ActivityTab} from './screens/ActivityTab';
