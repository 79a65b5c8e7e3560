import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EpochMs} from '@domain/time';
import {useDependencies, type DateTimePickerProps} from '@/di';
import {PickerField, type FieldMessages} from '../design-system';
import {createDateFormatters} from '../formatting';
import {useServices} from '../services';

interface DateTimeFieldProps
  extends FieldMessages, Pick<DateTimePickerProps, 'mode' | 'minimum' | 'maximum' | 'timeZone'> {
  value: EpochMs | null;
  onChange(value: EpochMs): void;
}

/** Opens the platform's date picker in the given time zone. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const {mode, minimum, maximum, timeZone, value, onChange, ...messages} = props;
  const {t} = useTranslation();
  const {DateTimePicker} = useDependencies();
  const {clock} = useServices();
  const [initialValue, setInitialValue] = useState<EpochMs | null>(null);
  const {formatDate, formatDayAndTime} = createDateFormatters(timeZone, () => clock.now(), t);
  const formatValue = mode === 'date' ? formatDate : formatDayAndTime;
  return (
    <>
      <PickerField
        {...messages}
        icon={mode === 'date' ? 'calendar-outline' : 'calendar-clock-outline'}
        value={value === null ? undefined : formatValue(value)}
        placeholder={t('choose')}
        onPress={() => setInitialValue(value ?? minimum ?? clock.now())}
      />
      {initialValue !== null && (
        <DateTimePicker
          {...{mode, minimum, maximum, timeZone}}
          label={messages.label}
          value={initialValue}
          onPick={pickedValue => {
            setInitialValue(null);
            onChange(pickedValue);
          }}
          onDismiss={() => setInitialValue(null)}
        />
      )}
    </>
  );
}
