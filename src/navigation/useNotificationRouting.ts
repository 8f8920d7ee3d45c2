import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {usePlatform} from '../lib/platform/PlatformContext';

/** Opens the report of a tapped notification. */
export const useNotificationRouting = (): void => {
  const navigation = useNavigation();
  const {pushGateway} = usePlatform();

  // A cold start can report one tap twice. `navigate` reuses the open Report screen; `push` would not.
  useEffect(
    () =>
      pushGateway.onOpen(({weekStart}) =>
        navigation.navigate('Report', {weekStart}),
      ),
    [navigation, pushGateway],
  );
};
