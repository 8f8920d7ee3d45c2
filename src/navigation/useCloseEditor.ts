import {
  CommonActions,
  type NavigationAction,
  useNavigation,
} from '@react-navigation/native';

/** Whether `action` comes from `useCloseEditor`. */
export const isCloseAfterSave = (action: NavigationAction): boolean =>
  'isAfterSave' in action;

/** Returns a function that leaves an `EditorScreen`, by default backwards, without asking about changes. */
export const useCloseEditor = (): ((action?: NavigationAction) => void) => {
  const navigation = useNavigation();

  return (action = CommonActions.goBack()) => {
    // Without `target`, the stack closes its top screen, which may no longer be the editor.
    const target = navigation.getState()?.key;
    const markedAction = {...action, target, isAfterSave: true};
    navigation.dispatch(markedAction);
  };
};
