import type {ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {DependenciesContext, type AppDependencies, type DateTimePickerProps} from '@/di';
import {createI18n} from '@/shared/i18n/createI18n';
import {AndroidDateTimeDialogs} from '../dateTime/AndroidDateTimeDialogs';
import {IosDateTimeSheet} from '../dateTime/IosDateTimeSheet';
import {WebViewCheckout} from '../WebViewCheckout';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const NOON = Date.UTC(2027, 2, 1, 11);
const TOMORROW = Date.UTC(2027, 2, 2, 11);
const CHANGE_EVENT = {nativeEvent: {timestamp: 0, utcOffset: 0}};
const crashReporter = {recordError: jest.fn()};
const pickerProps: DateTimePickerProps = {
  mode: 'dateTime',
  label: 'Departure',
  value: NOON,
  minimum: NOON,
  timeZone: 'Africa/Lagos',
  onPick: jest.fn(),
  onDismiss: jest.fn(),
};

function renderView(element: ReactElement): void {
  render(
    <DependenciesContext value={{crashReporter} as unknown as AppDependencies}>
      <I18nextProvider i18n={createI18n()}>
        <SafeAreaInsetsContext value={{top: 0, bottom: 0, left: 0, right: 0}}>
          {element}
        </SafeAreaInsetsContext>
      </I18nextProvider>
    </DependenciesContext>,
  );
}

beforeEach(() => jest.clearAllMocks());

describe('Android date and time dialogs', () => {
  const getDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  const confirmDialog = (time: number) => getDialog().onValueChange!(CHANGE_EVENT, new Date(time));

  it('picks a date with one dialog', () => {
    renderView(<AndroidDateTimeDialogs {...pickerProps} mode="date" />);
    confirmDialog(TOMORROW);
    expect(pickerProps.onPick).toHaveBeenCalledWith(TOMORROW);
  });

  it('asks for the time on the chosen date, in the given time zone', () => {
    renderView(<AndroidDateTimeDialogs {...pickerProps} />);
    confirmDialog(TOMORROW);
    expect(getDialog()).toMatchObject({
      mode: 'time',
      value: new Date(TOMORROW),
      timeZoneName: 'Africa/Lagos',
    });
  });

  it('raises a time before the minimum to the minimum', () => {
    renderView(<AndroidDateTimeDialogs {...pickerProps} />);
    confirmDialog(NOON);
    confirmDialog(NOON - 3_600_000);
    expect(pickerProps.onPick).toHaveBeenCalledWith(NOON);
  });

  it('picks nothing when the time dialog is cancelled', () => {
    renderView(<AndroidDateTimeDialogs {...pickerProps} />);
    confirmDialog(TOMORROW);
    getDialog().onDismiss!();
    expect(pickerProps.onDismiss).toHaveBeenCalledTimes(1);
    expect(pickerProps.onPick).not.toHaveBeenCalled();
  });

  it('dismisses after reporting a dialog that fails to open', () => {
    renderView(<AndroidDateTimeDialogs {...pickerProps} />);
    getDialog().onError!(new Error('No activity'));
    expect(crashReporter.recordError).toHaveBeenCalledTimes(1);
    expect(pickerProps.onDismiss).toHaveBeenCalledTimes(1);
  });
});

describe('iOS date and time sheet', () => {
  it('picks the chosen value on Done', () => {
    renderView(<IosDateTimeSheet {...pickerProps} />);
    const picker = screen.UNSAFE_getByProps({display: 'inline'});
    fireEvent(picker, 'valueChange', CHANGE_EVENT, new Date(TOMORROW));
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
    expect(pickerProps.onPick).toHaveBeenCalledWith(TOMORROW);
  });

  it('dismisses on Close', () => {
    renderView(<IosDateTimeSheet {...pickerProps} />);
    fireEvent.press(screen.getByRole('button', {name: 'Close'}));
    expect(pickerProps.onDismiss).toHaveBeenCalledTimes(1);
  });
});

describe('checkout', () => {
  const onLoadError = jest.fn();
  const returnUrl = 'https://oyenko.test/return';
  const shouldLoadUrl = jest.fn((url: string) => url !== returnUrl);
  beforeEach(() =>
    render(
      <WebViewCheckout
        url="https://checkout.test/abc"
        shouldLoadUrl={shouldLoadUrl}
        onLoadError={onLoadError}
      />,
    ),
  );

  it.each([
    {isTopFrame: true, url: 'https://bank.test', expected: true},
    {isTopFrame: true, url: returnUrl, expected: false},
    {isTopFrame: false, url: returnUrl, expected: true},
  ])('answers $expected for $url with isTopFrame $isTopFrame', ({expected, ...request}) => {
    expect(screen.root.props.onShouldStartLoadWithRequest(request)).toBe(expected);
  });

  it('reports a navigation that the web view did not ask about', () => {
    fireEvent(screen.root, 'navigationStateChange', {url: returnUrl});
    expect(shouldLoadUrl).toHaveBeenCalledWith(returnUrl);
  });

  it.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
    'reports the %s event as a load error',
    eventName => {
      fireEvent(screen.root, eventName);
      expect(onLoadError).toHaveBeenCalledTimes(1);
    },
  );

  it.each([
    [503, 1],
    [403, 0],
  ])('reports HTTP status %d as %d load errors', (statusCode, errorCount) => {
    fireEvent(screen.root, 'httpError', {nativeEvent: {statusCode}});
    expect(onLoadError).toHaveBeenCalledTimes(errorCount);
  });
});
