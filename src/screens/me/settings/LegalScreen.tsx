import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';

export const LegalScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
