import {type SyntheticEvent, useEffect, useRef} from 'react';

import type {HtmlViewProps} from '../../src/lib/platform/htmlView';
import {FONT_FILES} from './fontFiles';

const FRAME_STYLE = {width: '100%', height: '100%', border: 0};

// Fetched at start-up, so that the fonts are available offline, as they are on a phone.
const fontDownloads = Object.entries(FONT_FILES).map(async ([family, url]) => ({
  family,
  data: await (await fetch(url)).arrayBuffer(),
}));

/** The frame may run no script of its own, so the preview runs `script` on the frame's document. */
export const BrowserHtmlView = ({
  html,
  script,
  label,
  onMessage,
}: HtmlViewProps) => {
  const bridge = useRef({postMessage: onMessage});

  useEffect(() => {
    bridge.current.postMessage = onMessage;
  }, [onMessage]);

  const handleLoad = async (event: SyntheticEvent<HTMLIFrameElement>) => {
    const frameDocument = event.currentTarget.contentDocument;
    for (const {family, data} of await Promise.all(fontDownloads)) {
      const style = family.endsWith('Italic') ? 'italic' : 'normal';
      frameDocument?.fonts.add(
        new FontFace(family, data, {style, weight: '400 600'}),
      );
    }

    // eslint-disable-next-line no-new-func
    const runScript = new Function('window', 'document', script);
    runScript({ReactNativeWebView: bridge.current}, frameDocument);
  };

  return (
    <iframe
      // A new srcDoc in the same frame would add an entry to the browser's history.
      key={html}
      title={label}
      srcDoc={html}
      sandbox="allow-same-origin"
      onLoad={handleLoad}
      style={FRAME_STYLE}
    />
  );
};
