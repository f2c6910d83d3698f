import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

import { locatePage } from '../../src/services/device/sandboxPages';
import type { FrameProps, Sandbox } from '../../src/services/sandbox';

/** What react-native-webview puts into every page. */
const WEB_VIEW_GLOBAL =
  "<script>ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') }</script>";

function Frame({ ref, html, onMessage }: FrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => frame.current?.contentWindow?.postMessage(text, '*'),
  }));
  useEffect(() => {
    function receive({ source, data }: MessageEvent<string>): void {
      if (source === frame.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      sandbox="allow-scripts"
      srcDoc={WEB_VIEW_GLOBAL + html}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}

/** The phone's own pages, in a frame. Unlike a web view, a frame cannot be pinched or swiped away. */
export const sandbox: Sandbox = {
  readPage: async (name) => (await fetch(await locatePage(name))).text(),
  Frame,
};
