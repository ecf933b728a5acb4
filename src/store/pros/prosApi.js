import { baseApi } from "../baseApi";

const getProfile = (reply) => reply.profile;

/** Shows the saved profile without a second request. */
async function cacheProfile(_input, { dispatch, queryFulfilled }) {
  const [reply] = await Promise.allSettled([queryFulfilled]);
  if (reply.status === "rejected") return;
  const entry = { endpointName: "getProProfile", arg: undefined, value: reply.value.data };
  dispatch(prosApi.util.upsertQueryEntries([entry]));
}

const prosApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** The data is null until the pro has saved a profile. */
    getProProfile: build.query({
      query: () => ({ url: "/pro/profile" }),
      transformResponse: getProfile,
    }),
    saveProProfile: build.mutation({
      query: ({ businessName, phone, trades, base, licenseNumber, isAcceptingJobs }) => ({
        url: "/pro/profile",
        method: "put",
        data: { businessName, phone, trades, base, licenseNumber, isAcceptingJobs },
      }),
      transformResponse: getProfile,
      onQueryStarted: cacheProfile,
    }),
  }),
});

export const { useGetProProfileQuery, useSaveProProfileMutation } = prosApi;
