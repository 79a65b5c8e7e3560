export {CampusMap} from './CampusMap';
export {CATEGORY_STYLES, type MapPin} from './mapPins';
export {MapScreen} from './MapScreen';
export {useDevicePosition} from './useDevicePosition';
