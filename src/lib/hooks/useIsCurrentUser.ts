import {selectUser} from '../store/sessionSlice';
import {useAppSelector} from './store';

export const useIsCurrentUser = (userId: string): boolean =>
  useAppSelector(state => selectUser(state)?.id === userId);
