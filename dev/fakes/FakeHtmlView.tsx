import {Text} from 'react-native';

import type {HtmlViewProps} from '../../src/lib/platform/htmlView';

export const FakeHtmlView = ({html}: HtmlViewProps) => <Text>{html}</Text>;
