import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';

export const ReportScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
