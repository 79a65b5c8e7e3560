export {CampusMap, type CampusMapProps} from './CampusMap';
export {CATEGORY_STYLES, type MapPin} from './mapPins';
export {MapControls, MapScreen} from './MapScreen';
export {useDevicePosition} from './useDevicePosition';
