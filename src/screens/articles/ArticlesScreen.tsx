import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';

export const ArticlesScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
