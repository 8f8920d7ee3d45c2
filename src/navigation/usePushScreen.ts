import {StackActions, useNavigation} from '@react-navigation/native';

import type {RootStackParamList} from './types';

type PushScreen = <Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
) => void;

/** Returns a function that opens a new screen, even if the stack has one with that `name`. */
export const usePushScreen = (): PushScreen => {
  const navigation = useNavigation();

  return (name, params) => {
    // The first press of a double tap takes the focus, so the second pushes nothing.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push(name, params));
    }
  };
};
