export {AmountField} from './AmountField';
export {CampusField, CampusSheet} from './CampusField';
export {DateTimeField} from './DateTimeField';
export {FareBreakdown} from './FareBreakdown';
export {PartyRow, PlateTag, VEHICLE_ICONS} from './PartyRow';
export {PinCard} from './PinCard';
export {RatingSheet} from './RatingSheet';
export {EndpointDot, RouteSummary} from './RouteSummary';
