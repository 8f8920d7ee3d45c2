import {useState} from 'react';

import {useAppSelector} from '../lib/hooks/store';
import {selectIsSignedIn} from '../lib/store/sessionSlice';

/** Counts the sessions that have ended since the component mounted, for any reason. */
export const useSignOutCount = (): number => {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [wasSignedIn, setWasSignedIn] = useState(isSignedIn);
  const [signOutCount, setSignOutCount] = useState(0);

  if (isSignedIn !== wasSignedIn) {
    setWasSignedIn(isSignedIn);
    setSignOutCount(isSignedIn ? signOutCount : signOutCount + 1);
  }
  return signOutCount;
};
