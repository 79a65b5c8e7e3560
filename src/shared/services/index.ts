export type {AppServices} from './createServices';
export {useIsOnline, useNow, useServices} from './useServices';
