import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';

export const EditorAreaScreen = () => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
