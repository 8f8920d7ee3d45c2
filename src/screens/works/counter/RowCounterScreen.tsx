import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';

export const RowCounterScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
