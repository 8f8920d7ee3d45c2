import {WebView} from 'react-native-webview';

import type {HtmlViewProps} from '../htmlView';

export const NativeHtmlView = ({html}: HtmlViewProps) => (
  <WebView source={{html}} />
);
