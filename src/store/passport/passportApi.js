import { recheckPassport } from "../../services/passport/recheckPassport";
import { baseApi } from "../baseApi";

const passportApi = baseApi
  .enhanceEndpoints({ addTagTypes: ["PassportStatus", "ShareLinks"] })
  .injectEndpoints({
    endpoints: (build) => ({
      getPassportStatus: build.query({
        query: (homeId) => ({ url: `/homes/${homeId}/passport` }),
        providesTags: ["PassportStatus"],
      }),
      listShareLinks: build.query({
        query: (homeId) => ({ url: "/share-links", params: { homeId } }),
        transformResponse: (page) => page.items,
        providesTags: ["ShareLinks"],
      }),
      createShareLink: build.mutation({
        query: (data) => ({ url: "/share-links", method: "post", data }),
        invalidatesTags: ["ShareLinks"],
      }),
      revokeShareLink: build.mutation({
        query: (id) => ({ url: `/share-links/${id}`, method: "delete" }),
        invalidatesTags: ["ShareLinks"],
      }),
      verifyPassport: build.query({
        query: (code) => ({ url: `/verify/${code}` }),
        transformResponse: recheckPassport,
        // A cached result would outlive a revocation.
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const {
  useGetPassportStatusQuery,
  useListShareLinksQuery,
  useCreateShareLinkMutation,
  useRevokeShareLinkMutation,
  useVerifyPassportQuery,
} = passportApi;
