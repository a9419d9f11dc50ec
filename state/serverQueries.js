import { createApi } from '@reduxjs/toolkit/query/react';
import { serializeError } from '../lib/api/errors';

const SERVER_DATA_TAG = 'serverData';

async function runQuery({ queryName, input }, { extra: api }) {
  try {
    return { data: await api.executeQuery(queryName, input) };
  } catch (error) {
    return { error: serializeError(error) };
  }
}

export const serverQueries = createApi({
  baseQuery: runQuery,
  tagTypes: [SERVER_DATA_TAG],
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  endpoints: (builder) => ({
    result: builder.query({ query: (request) => request, providesTags: [SERVER_DATA_TAG] }),
    pages: builder.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor },
      query: ({ queryArg: { queryName, input }, pageParam }) => ({ queryName, input: { ...input, cursor: pageParam } }),
      providesTags: [SERVER_DATA_TAG],
    }),
  }),
});

/** An action that reloads every query on screen. */
export function invalidateServerQueries() {
  return serverQueries.util.invalidateTags([SERVER_DATA_TAG]);
}
