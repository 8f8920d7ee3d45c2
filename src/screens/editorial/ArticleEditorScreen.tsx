import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';

export const ArticleEditorScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
