import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';

export const DeleteAccountScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
