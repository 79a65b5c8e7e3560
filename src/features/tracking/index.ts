export {SharedLinkNotice} from './components/SharedLinkNotice';
export {ShareTripSheet} from './components/ShareTripSheet';
