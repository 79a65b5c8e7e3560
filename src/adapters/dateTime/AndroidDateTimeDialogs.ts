import {useEffect, useEffectEvent} from 'react';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useDependencies, type DateTimePickerProps} from '@/di';
import {clampToRange, toRangeOptions} from './pickerOptions';

/** Android has no combined picker, so a time dialog follows the date dialog. */
export function AndroidDateTimeDialogs(props: DateTimePickerProps): null {
  const {crashReporter} = useDependencies();

  const openDialog = useEffectEvent((mode: 'date' | 'time', value: Date = new Date(props.value)) =>
    DateTimePickerAndroid.open({
      ...toRangeOptions(props),
      mode,
      value,
      onValueChange: (_event, date) => handleValue(mode, date),
      onDismiss: props.onDismiss,
      onError: error => {
        crashReporter.recordError(error, 'DateTimePickerAndroid.open');
        props.onDismiss();
      },
    }),
  );

  const handleValue = useEffectEvent((mode: 'date' | 'time', date: Date): void => {
    if (mode === 'date' && props.mode === 'dateTime') {
      openDialog('time', date);
    } else {
      props.onPick(clampToRange(date, props));
    }
  });

  useEffect(() => {
    openDialog('date');
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
