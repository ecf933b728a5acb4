import { baseApi, CURSOR_PAGINATION } from "../baseApi";
import { createUploadingQueryFn } from "../record/uploadPhoto";
import { userRefreshRequested } from "../session/sessionSlice";

// The server stops at 25 s, so a request that times out here was not charged.
const DIAGNOSIS_TIMEOUT_MS = 30_000;

function buildCreateRequest(data) {
  return { url: "/diagnoses", method: "post", data, timeout: DIAGNOSIS_TIMEOUT_MS };
}

/** Shows the reply without a second request, and reloads the user's quota after any outcome. */
async function cacheReply({ id }, { dispatch, queryFulfilled }) {
  const [reply] = await Promise.allSettled([queryFulfilled]);
  if (reply.status === "fulfilled") {
    const entry = { endpointName: "getDiagnosis", arg: id, value: reply.value.data };
    dispatch(diagnosisApi.util.upsertQueryEntries([entry]));
  }
  dispatch(userRefreshRequested());
}

const WRITE_OPTIONS = { onQueryStarted: cacheReply, invalidatesTags: ["DiagnosisList"] };

const diagnosisApi = baseApi
  .enhanceEndpoints({ addTagTypes: ["Diagnosis", "DiagnosisList"] })
  .injectEndpoints({
    endpoints: (build) => ({
      listDiagnoses: build.infiniteQuery({
        query: ({ queryArg: homeId, pageParam: cursor }) => ({
          url: "/diagnoses",
          params: { homeId, cursor },
        }),
        infiniteQueryOptions: CURSOR_PAGINATION,
        providesTags: ["DiagnosisList"],
      }),
      getDiagnosis: build.query({
        query: (id) => ({ url: `/diagnoses/${encodeURIComponent(id)}` }),
        providesTags: ["Diagnosis"],
      }),
      createDiagnosis: build.mutation({
        queryFn: createUploadingQueryFn(buildCreateRequest),
        ...WRITE_OPTIONS,
      }),
      retryDiagnosis: build.mutation({ query: buildCreateRequest, ...WRITE_OPTIONS }),
      answerQuestion: build.mutation({
        query: ({ id, ...data }) => ({ url: `/diagnoses/${id}/answers`, method: "post", data }),
        ...WRITE_OPTIONS,
        // An earlier answer whose reply was lost has moved the diagnosis on.
        invalidatesTags: (_diagnosis, error) =>
          error?.code === "question_not_open" ? ["Diagnosis", "DiagnosisList"] : ["DiagnosisList"],
      }),
      switchIssue: build.mutation({
        query: ({ id, ...data }) => ({ url: `/diagnoses/${id}`, method: "patch", data }),
        ...WRITE_OPTIONS,
      }),
    }),
  });

export const {
  useListDiagnosesInfiniteQuery,
  useGetDiagnosisQuery,
  useCreateDiagnosisMutation,
  useRetryDiagnosisMutation,
  useAnswerQuestionMutation,
  useSwitchIssueMutation,
} = diagnosisApi;
