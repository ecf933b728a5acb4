import { baseApi } from "../baseApi";

const homesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    deleteHome: build.mutation({
      query: (homeId) => ({ url: `/homes/${homeId}`, method: "delete" }),
    }),
  }),
});

export const { useDeleteHomeMutation } = homesApi;
