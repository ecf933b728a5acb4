import { baseApi, createPhotoRequest, CURSOR_PAGINATION } from "../baseApi";
import { createUploadingQueryFn } from "../record/uploadPhoto";

const INVOICE_TIMEOUT_MS = 90_000;

// Also after a refusal, which means that the other side changed the request first.
const WRITE_OPTIONS = { invalidatesTags: ["Request"] };

function buildCreateRequest(data) {
  return { url: "/requests", method: "post", data };
}

async function uploadInvoice(requestId, photo, services, sendRequest) {
  const upload = { url: `/requests/${requestId}/invoice`, photo, timeout: INVOICE_TIMEOUT_MS };
  return sendRequest(await createPhotoRequest(services, upload));
}

async function uploadAndComplete({ id, invoice, ...fields }, { extra }, _options, sendRequest) {
  const upload = invoice && (await uploadInvoice(id, invoice, extra.services, sendRequest));
  // The job is already completed when only the reply to an earlier attempt was lost.
  if (upload?.error && upload.error.code !== "job_completed") return upload;
  const data = { ...fields, invoicePhotoId: upload?.data?.id ?? null };
  return sendRequest({ url: `/requests/${id}/complete`, method: "post", data });
}

const requestsApi = baseApi.enhanceEndpoints({ addTagTypes: ["Request"] }).injectEndpoints({
  endpoints: (build) => ({
    listProMatches: build.query({
      query: (data) => ({ url: "/pro-matches", method: "post", data }),
      keepUnusedDataFor: 0,
    }),
    listOwnerRequests: build.infiniteQuery({
      query: ({ queryArg: homeId, pageParam: cursor }) => ({
        url: "/requests",
        params: { homeId, cursor },
      }),
      infiniteQueryOptions: CURSOR_PAGINATION,
      providesTags: ["Request"],
    }),
    listProRequests: build.infiniteQuery({
      query: ({ queryArg: group, pageParam: cursor }) => ({
        url: "/pro/requests",
        params: { group, cursor },
      }),
      infiniteQueryOptions: CURSOR_PAGINATION,
      providesTags: ["Request"],
    }),
    getRequest: build.query({
      query: (id) => ({ url: `/requests/${encodeURIComponent(id)}` }),
      providesTags: ["Request"],
    }),
    createRequest: build.mutation({
      queryFn: createUploadingQueryFn(buildCreateRequest),
      ...WRITE_OPTIONS,
    }),
    cancelRequest: build.mutation({
      query: (id) => ({ url: `/requests/${id}/cancel`, method: "post" }),
      ...WRITE_OPTIONS,
    }),
    declineRequest: build.mutation({
      query: (id) => ({ url: `/requests/${id}/decline`, method: "post" }),
      ...WRITE_OPTIONS,
    }),
    createQuote: build.mutation({
      query: (data) => ({ url: "/quotes", method: "post", data }),
      ...WRITE_OPTIONS,
    }),
    reviseQuote: build.mutation({
      query: ({ id, ...data }) => ({ url: `/quotes/${id}`, method: "patch", data }),
      ...WRITE_OPTIONS,
    }),
    acceptQuote: build.mutation({
      query: ({ id, version }) => ({
        url: `/quotes/${id}/accept`,
        method: "post",
        data: { version },
      }),
      ...WRITE_OPTIONS,
    }),
    completeJob: build.mutation({ queryFn: uploadAndComplete, ...WRITE_OPTIONS }),
  }),
});

export const {
  useListProMatchesQuery,
  useListOwnerRequestsInfiniteQuery,
  useListProRequestsInfiniteQuery,
  useGetRequestQuery,
  useCreateRequestMutation,
  useCancelRequestMutation,
  useDeclineRequestMutation,
  useCreateQuoteMutation,
  useReviseQuoteMutation,
  useAcceptQuoteMutation,
  useCompleteJobMutation,
} = requestsApi;
