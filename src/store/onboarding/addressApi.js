import { baseApi } from "../baseApi";

export const { useSuggestAddressesQuery, useLookUpAddressMutation, useClaimAddressMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      suggestAddresses: build.query({
        query: (query) => ({ url: "/addresses", params: { query } }),
        transformResponse: (response) => response.items,
      }),
      // A mutation, so that it runs only on submit and never again on focus or reconnect.
      lookUpAddress: build.mutation({
        query: (address) => ({ url: "/lookup", params: { address } }),
      }),
      claimAddress: build.mutation({
        query: (address) => ({ method: "post", url: "/homes/claims", data: { address } }),
      }),
    }),
  });
