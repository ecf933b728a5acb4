import { useDispatch } from "react-redux";
import { ErrorBanner, ListCard, ListRow, SectionHeader } from "../../src/components/common";
import { useToast } from "../../src/context/ToastContext";
import { baseApi } from "../../src/store/baseApi";
import { refreshRequested } from "../../src/store/syncQueue/syncQueueSlice";

const { useAnchorNowMutation } = baseApi
  .enhanceEndpoints({ addTagTypes: ["PassportStatus"] })
  .injectEndpoints({
    endpoints: (build) => ({
      anchorNow: build.mutation({
        query: () => ({ url: "/dev/anchor", method: "post" }),
        invalidatesTags: ["PassportStatus"],
      }),
    }),
  });

export function LedgerSection({ onClose }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [anchorNow, { isLoading, error }] = useAnchorNowMutation();

  async function anchorRecords() {
    const { data } = await anchorNow();
    if (!data) return;
    dispatch(refreshRequested());
    onClose();
    showToast("Anchored on the test ledger");
  }

  return (
    <>
      <SectionHeader title="Test ledger" />
      <ErrorBanner error={error} />
      <ListCard>
        <ListRow
          icon="anchor"
          title="Anchor now"
          subtitle="Anchors and confirms every synced record"
          disabled={isLoading}
          onPress={anchorRecords}
        />
      </ListCard>
    </>
  );
}
