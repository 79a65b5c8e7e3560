import {getPorts} from '../ports';

const {auth, firestore, functions, gateway} = getPorts(0);

/** The ports of `npm run dev` that a phone uses. The React Native CLI takes care of Metro's. */
export const PHONE_PORTS = [auth, firestore, functions, gateway];
