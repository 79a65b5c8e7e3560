import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {CheckoutViewProps} from '@/di';
import {usePalette} from '@/shared/design-system';

export function WebViewCheckout({
  url,
  shouldLoadUrl,
  onLoadError,
}: CheckoutViewProps): ReactElement {
  const palette = usePalette();
  const coverStyle = [StyleSheet.absoluteFill, {backgroundColor: palette.page}];
  return (
    <WebView
      source={{uri: url}}
      // A bank's 3-D Secure page loads in a frame.
      onShouldStartLoadWithRequest={request => !request.isTopFrame || shouldLoadUrl(request.url)}
      // Android does not ask before a navigation that a form's POST started.
      onNavigationStateChange={navigation => shouldLoadUrl(navigation.url)}
      startInLoadingState
      renderLoading={() => (
        <ActivityIndicator size="large" color={palette.tones.green.text} style={coverStyle} />
      )}
      onError={onLoadError}
      // A 4xx page can be a challenge that the user must complete.
      onHttpError={({nativeEvent}) => nativeEvent.statusCode >= 500 && onLoadError()}
      // A phone that is short of memory ends the web view's process, which leaves it blank.
      onRenderProcessGone={onLoadError}
      onContentProcessDidTerminate={onLoadError}
    />
  );
}
