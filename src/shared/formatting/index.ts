export {createDateFormatters, formatMinutesAndSeconds, toDisplayMinutes} from './dates';
export {useFormatters, type Formatters} from './useFormatters';
