import {useState, type ReactElement} from 'react';
import {getUtcOffsetMs} from '@domain/time';
import type {DateTimePickerProps} from '@/di';
import {Button, Sheet} from '@/shared/design-system';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const {mode, label, value, timeZone, onPick, onDismiss} = props;
  const offsetMs = getUtcOffsetMs(timeZone);
  const isoLength = mode === 'date' ? 10 : 16;
  const [text, setText] = useState(new Date(value + offsetMs).toISOString().slice(0, isoLength));
  const pickedValue = Date.parse(mode === 'date' ? text : `${text}Z`) - offsetMs;
  const footer = (
    <Button
      label="Done"
      isDisabled={Number.isNaN(pickedValue)}
      onPress={() => onPick(pickedValue)}
    />
  );
  return (
    <Sheet isOpen title={label} onClose={onDismiss} footer={footer}>
      <input
        aria-label="Date picker"
        type={mode === 'date' ? 'date' : 'datetime-local'}
        value={text}
        onChange={event => setText(event.target.value)}
        style={{padding: 14, fontSize: 16, border: '2px solid #E5E7EB', borderRadius: 16}}
      />
    </Sheet>
  );
}
