import {Platform} from 'react-native';
import {AndroidDateTimeDialogs} from './AndroidDateTimeDialogs';
import {IosDateTimeSheet} from './IosDateTimeSheet';

export const NativeDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimeSheet : AndroidDateTimeDialogs;
