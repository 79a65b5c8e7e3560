export {ShareTripSheet} from './components/ShareTripSheet';
