import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';

export const ExploreScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
