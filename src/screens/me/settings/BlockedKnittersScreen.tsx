import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';

export const BlockedKnittersScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
