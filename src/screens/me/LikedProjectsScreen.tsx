import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';

export const LikedProjectsScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
