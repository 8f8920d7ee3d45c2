import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';

export const ArticleDetailScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
