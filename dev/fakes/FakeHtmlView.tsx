import {Text} from 'react-native';

import type {HtmlViewProps} from '../../src/lib/platform/htmlView';

/** Shows the page's source. A test plays its script with `fireEvent(view, 'message', data)`. */
export const FakeHtmlView = ({html, label}: HtmlViewProps) => (
  <Text aria-label={label}>{html}</Text>
);
