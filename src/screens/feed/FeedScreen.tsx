import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';

export const FeedScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
