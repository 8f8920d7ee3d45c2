import {selectUser} from '../store/sessionSlice';
import {useAppSelector} from './store';

export const useIsCurrentUser = (userId: string | undefined): boolean =>
  useAppSelector(
    state => userId !== undefined && selectUser(state)?.id === userId,
  );
