import {useNavigation} from '@react-navigation/native';

import {selectIsSignedIn} from '../store/sessionSlice';
import {useAppSelector} from './store';

/** Returns a function that runs `action` for a signed-in user, and opens Sign-in for a visitor. */
export const useRequireSignIn = (): ((action: () => void) => void) => {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  return action => (isSignedIn ? action() : navigation.navigate('SignIn'));
};
