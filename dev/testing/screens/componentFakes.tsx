import type {PropsWithChildren} from 'react';
import {Pressable, TextInput, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {CheckoutViewProps, DateTimePickerProps, MapCanvasProps} from '@/di';

const PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 32, bottom: 12, left: 0, right: 0},
};

export function TestSafeAreaRoot({children}: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>;
}

/** Rendered once the map has a size: `fireEvent(screen.getByTestId('campus-map'), 'layout', …)`. */
export function TestMapCanvas({markers}: MapCanvasProps) {
  return markers.map(marker => (
    <Pressable key={marker.id} aria-label={marker.accessibilityLabel} onPress={marker.onPress} />
  ));
}

/** Tests read the URL and the callbacks from the props of the `checkout` element. */
export function TestCheckoutView(props: CheckoutViewProps) {
  return <View testID="checkout" {...props} />;
}

/** Typing epoch milliseconds into it picks that time. */
export function TestDateTimePicker({onPick}: DateTimePickerProps) {
  return <TextInput aria-label="Date picker" onChangeText={text => onPick(Number(text))} />;
}
