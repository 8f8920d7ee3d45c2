import {buildAuthHeaders} from '../api/authorization';
import {isUnauthorizedError, toApiError} from '../api/errors';
import {api} from '../api/generated';
import {getToday} from '../domain/dates';
import type {RootState} from '../store/rootReducer';
import {selectIsSignedIn, selectToken} from '../store/sessionSlice';
import type {AppThunk, Services} from '../store/types';
import {deleteLocalAccount} from './session';

/** Deletes the account on the server, then on the device. Rejects unless the server confirms. */
export const deleteAccount =
  (userId: string): AppThunk =>
  async (dispatch, getState) => {
    const {error} = await dispatch(api.endpoints.deleteAccount.initiate());

    // A deletion whose response is late or lost shows as a 401, to this request or to another.
    const hasSessionEnded =
      isUnauthorizedError(error) || !selectIsSignedIn(getState());
    if (!error || hasSessionEnded) {
      await dispatch(deleteLocalAccount(userId));
    }
    if (error) {
      throw error;
    }
  };

export const {useShareDiaryExportMutation} = api.injectEndpoints({
  endpoints: build => ({
    shareDiaryExport: build.mutation<null, void>({
      queryFn: async (_argument, {extra, getState}) => {
        const {platform} = extra as Services;
        try {
          await platform.sharing.shareDownload({
            url: `${platform.apiUrl}/me/export`,
            headers: buildAuthHeaders(selectToken(getState() as RootState)),
            fileName: `purlbook-diary-${getToday()}.zip`,
            mimeType: 'application/zip',
          });
          return {data: null};
        } catch (error) {
          return {error: toApiError(error)};
        }
      },
    }),
  }),
});
