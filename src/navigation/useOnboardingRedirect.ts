import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {useAppSelector} from '../lib/hooks/store';
import {useStoredValue} from '../lib/hooks/useStoredValue';
import {selectUser} from '../lib/store/sessionSlice';

/** Shows Sign-in once to a new visitor, and Profile setup to a user until they have a nickname. */
export const useOnboardingRedirect = (): void => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const user = useAppSelector(selectUser);
  const [hasSeenSignIn, setHasSeenSignIn] =
    useStoredValue<boolean>('hasSeenSignIn');

  const needsNickname = user?.nickname === null;
  const isNewVisitor = user === null && !hasSeenSignIn;

  // `isFocused` is a dependency, so going back from Profile setup opens it again.
  useEffect(() => {
    if (needsNickname) {
      navigation.navigate('ProfileSetup');
    }
  }, [isFocused, navigation, needsNickname]);

  useEffect(() => {
    if (!isNewVisitor) {
      return;
    }
    setHasSeenSignIn(true);
    // A link covers the tabs, and its visitor is already looking around.
    if (isFocused) {
      navigation.navigate('SignIn', {isFirstLaunch: true});
    }
  }, [isFocused, isNewVisitor, navigation, setHasSeenSignIn]);
};
