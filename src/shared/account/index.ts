export {AccountContext, useAccount, useWallet, type SignedInAccount} from './accountContext';
export {useLandmarks} from './useLandmarks';
