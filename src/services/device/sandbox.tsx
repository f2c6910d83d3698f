import { File } from 'expo-file-system';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { FrameProps, Sandbox } from '../sandbox';
import { locatePage } from './sandboxPages';

/** The address of a page that is handed in as text. */
const OWN_ADDRESS = 'about:blank';
/** Left out, it is zero, and a flick stops dead. Only iOS takes its name, "normal". */
const IOS_USUAL_DECELERATION = 0.998;

function Frame({ ref, html, onMessage, onFailure }: FrameProps): ReactElement {
  const view = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: (text) => view.current?.postMessage(text) }));

  return (
    <WebView
      ref={view}
      source={{ html }}
      incognito
      // An address that is not on this list would be opened in the browser, without our being asked.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === OWN_ADDRESS}
      setSupportMultipleWindows={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onFailure}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
      decelerationRate={IOS_USUAL_DECELERATION}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });

export const sandbox: Sandbox = {
  readPage: async (name) => new File(await locatePage(name)).text(),
  Frame,
};
