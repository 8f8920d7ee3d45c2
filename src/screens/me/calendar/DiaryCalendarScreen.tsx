import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';

export const DiaryCalendarScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
