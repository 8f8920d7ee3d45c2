import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';

export const ReportHistoryScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
