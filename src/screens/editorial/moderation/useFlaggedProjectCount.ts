import {moderationApi} from '../../../lib/api/moderationApi';

/** Returns the length of the whole queue, or 0 until it has loaded. */
export const useFlaggedProjectCount = (): number => {
  const {currentData} = moderationApi.useGetFlaggedProjectPagesInfiniteQuery(
    undefined,
    {refetchOnMountOrArgChange: true},
  );
  return currentData?.pages.at(-1)?.totalCount ?? 0;
};
