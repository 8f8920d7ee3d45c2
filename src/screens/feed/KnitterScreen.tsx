import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';

export const KnitterScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
