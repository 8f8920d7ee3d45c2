import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';

export const MeScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
