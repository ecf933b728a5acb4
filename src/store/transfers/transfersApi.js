import { baseApi } from "../baseApi";
import { selectDraftError, submitDraft } from "../onboarding/onboardingSlice";
import { selectHomes } from "../record/recordSelectors";
import { refreshRequested } from "../syncQueue/syncQueueSlice";

/** Refreshes the record when a completed transfer has moved a home to or from this account. */
async function syncMovedHomes(_argument, { dispatch, getState, queryFulfilled }) {
  const [reply] = await Promise.allSettled([queryFulfilled]);
  if (reply.status === "rejected") return;

  const homeIds = selectHomes(getState()).map(({ id }) => id);
  // Newest first, so a home's first completed transfer says who owns it now.
  const completedTransfers = reply.value.data.filter(({ status }) => status === "completed");
  const isOutOfDate = completedTransfers.some(({ homeId }) => {
    const { side } = completedTransfers.find((transfer) => transfer.homeId === homeId);
    return homeIds.includes(homeId) !== (side === "buyer");
  });
  if (!isOutOfDate) return;
  dispatch(refreshRequested());
  // The server resolves a draft of an address that the account now holds to the existing record.
  if (selectDraftError(getState())?.code === "address_claimed") dispatch(submitDraft());
}

const transfersApi = baseApi.enhanceEndpoints({ addTagTypes: ["Transfers"] }).injectEndpoints({
  endpoints: (build) => {
    const buildMutation = (query) => build.mutation({ query, invalidatesTags: ["Transfers"] });
    return {
      listTransfers: build.query({
        query: () => ({ url: "/transfers" }),
        transformResponse: (page) => page.items,
        providesTags: ["Transfers"],
        onQueryStarted: syncMovedHomes,
      }),
      createTransfer: buildMutation((data) => ({ url: "/transfers", method: "post", data })),
      changeClosingDate: buildMutation(({ id, ...data }) => ({
        url: `/transfers/${id}`,
        method: "patch",
        data,
      })),
      acceptTransfer: buildMutation((id) => ({ url: `/transfers/${id}/accept`, method: "post" })),
      cancelTransfer: buildMutation((id) => ({ url: `/transfers/${id}/cancel`, method: "post" })),
    };
  },
});

export const {
  useListTransfersQuery,
  useCreateTransferMutation,
  useChangeClosingDateMutation,
  useAcceptTransferMutation,
  useCancelTransferMutation,
} = transfersApi;
