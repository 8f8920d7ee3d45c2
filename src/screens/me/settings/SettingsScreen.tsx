import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';

export const SettingsScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
