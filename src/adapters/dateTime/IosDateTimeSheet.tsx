import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DateTimePicker from '@react-native-community/datetimepicker';
import type {DateTimePickerProps} from '@/di';
import {Button, Column, Sheet, useIsDark, usePalette} from '@/shared/design-system';
import {clampToRange, toRangeOptions} from './pickerOptions';

export function IosDateTimeSheet(props: DateTimePickerProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const isDark = useIsDark();
  const [date, setDate] = useState(() => new Date(props.value));
  return (
    <Sheet
      isOpen
      title={props.label}
      onClose={props.onDismiss}
      footer={<Button label={t('done')} onPress={() => props.onPick(clampToRange(date, props))} />}>
      <Column align="center">
        <DateTimePicker
          {...toRangeOptions(props)}
          mode={props.mode === 'date' ? 'date' : 'datetime'}
          display="inline"
          value={date}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={palette.tones.green.text}
          onValueChange={(_event, newDate) => setDate(newDate)}
        />
      </Column>
    </Sheet>
  );
}
