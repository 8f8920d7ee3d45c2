import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';

export const PopularProjectsScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
