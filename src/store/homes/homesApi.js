import { baseApi } from "../baseApi";

const homesApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    deleteHome: builder.mutation({
      query: (homeId) => ({ url: `/homes/${homeId}`, method: "DELETE" }),
    }),
  }),
});

export const { useDeleteHomeMutation } = homesApi;
