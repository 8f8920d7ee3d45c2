import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import once from 'lodash/once';
import {useEffect, useMemo, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';

import {fonts} from '../../../styles/tokens';
import type {HtmlViewProps} from '../htmlView';

const readFontBase64 = (family: string): Promise<string> =>
  Platform.OS === 'android'
    ? readFileAssets(`fonts/${family}.ttf`, 'base64')
    : readFile(`${MainBundlePath}/${family}.ttf`, 'base64');

// The weight range keeps the web view from emboldening a file that is already semibold.
const loadFontFace = async (family: string): Promise<string> => `@font-face {
  font-family: '${family}';
  font-style: ${family.endsWith('Italic') ? 'italic' : 'normal'};
  font-weight: 400 600;
  src: url(data:font/ttf;base64,${await readFontBase64(family)});
}`;

// A web view does not see the app's fonts. Data URLs provide them without access to files.
const loadFontFaces = once(async (): Promise<string> => {
  const rules = await Promise.all(Object.values(fonts).map(loadFontFace));
  return `<style>${rules.join('')}</style>`;
});

export const NativeHtmlView = ({
  html,
  script,
  label,
  onMessage,
}: HtmlViewProps) => {
  const [fontFaces, setFontFaces] = useState<string | null>(null);
  const [restartCount, setRestartCount] = useState(0);
  const source = useMemo(
    () => ({html: html.replace('</head>', `${fontFaces}</head>`)}),
    [fontFaces, html],
  );

  useEffect(() => {
    // If a font file is unreadable, the page still shows, in the system font.
    loadFontFaces().then(setFontFaces, () => setFontFaces(''));
  }, []);

  // The system ends a web view's process under memory pressure, which leaves the view blank.
  const restartWebView = () => setRestartCount(restartCount + 1);

  if (fontFaces === null) {
    return null;
  }

  return (
    <WebView
      key={restartCount}
      aria-label={label}
      source={source}
      injectedJavaScript={script}
      onMessage={event => onMessage(event.nativeEvent.data)}
      // The library hands a URL outside originWhitelist to the system without asking this callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({url}) => url === 'about:blank'}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      scrollEnabled={false}
      overScrollMode="never"
      showsVerticalScrollIndicator={false}
      setBuiltInZoomControls={false}
      // The page applies the system's font scale itself, as it must on iOS.
      textZoom={100}
      style={styles.webView}
    />
  );
};

const styles = StyleSheet.create({
  webView: {backgroundColor: 'transparent'},
});
