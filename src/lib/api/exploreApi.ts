import {api} from './generated';

export const exploreApi = api.enhanceEndpoints({
  endpoints: {getTrends: {providesTags: ['Community']}},
});
