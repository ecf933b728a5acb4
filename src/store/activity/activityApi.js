import { baseApi, CURSOR_PAGINATION } from "../baseApi";

const activityApi = baseApi.enhanceEndpoints({ addTagTypes: ["ActivitySummary"] }).injectEndpoints({
  endpoints: (build) => ({
    listActivities: build.infiniteQuery({
      query: ({ pageParam: cursor }) => ({ url: "/activities", params: { cursor } }),
      infiniteQueryOptions: CURSOR_PAGINATION,
      keepUnusedDataFor: 0,
    }),
    getActivitySummary: build.query({
      query: () => ({ url: "/activities/summary" }),
      providesTags: ["ActivitySummary"],
    }),
    markActivitiesRead: build.mutation({
      query: (throughId) => ({ url: "/activities/read", method: "post", data: { throughId } }),
      invalidatesTags: ["ActivitySummary"],
    }),
  }),
});

export const {
  useListActivitiesInfiniteQuery,
  useGetActivitySummaryQuery,
  useMarkActivitiesReadMutation,
} = activityApi;
