import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { Banner, ErrorState, IconButton, Screen, Skeleton } from "../../components/common";
import { DraftScorePanel } from "../../components/home/DraftScorePanel";
import { TransferCards } from "../../components/transfers/TransferCards";
import { useIsOnline } from "../../hooks/useIsOnline";
import { selectDraft, selectDraftUploadStatus } from "../../store/onboarding/onboardingSlice";
import { selectHomes, selectRecordStatus } from "../../store/record/recordSelectors";
import { refreshRequested, selectSyncError } from "../../store/syncQueue/syncQueueSlice";
import { AddressEntryScreen } from "./AddressEntryScreen";
import { DraftRejection } from "./DraftRejection";

function SetupProgress() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const isUploading = useSelector(selectDraftUploadStatus) === "uploading";
  const hasLoadFailed = useSelector(selectRecordStatus) === "failed";
  const syncError = useSelector(selectSyncError);
  const isOnline = useIsOnline();
  const retry = () => dispatch(refreshRequested());

  if (hasLoadFailed && !isUploading) {
    const error = syncError ?? { isNetworkError: true };
    return <ErrorState error={error} onRetry={retry} />;
  }
  return (
    <>
      {isUploading && <DraftScorePanel draft={draft} />}
      {isUploading && (syncError || !isOnline) ? (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t(isOnline ? "onboarding.setup.delayed" : "onboarding.setup.offline")}
          actionLabel={t("common.retry")}
          onAction={retry}
        />
      ) : (
        <Skeleton />
      )}
    </>
  );
}

/** Follows the upload of a draft. It is also the first screen of an owner who has no home. */
export function HomeSetupScreen({ navigation }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const uploadStatus = useSelector(selectDraftUploadStatus);
  const isRecordReady = useSelector(selectRecordStatus) === "ready";
  const hasHome = useSelector(selectHomes).length > 0;
  const isSettled = isRecordReady && uploadStatus !== "uploading" && uploadStatus !== "rejected";

  useEffect(() => {
    if (isFocused && isSettled && hasHome) {
      navigation.popTo("Tabs", { screen: "Home" });
    }
  }, [navigation, isFocused, isSettled, hasHome]);

  if (isSettled && !hasHome) {
    return <AddressEntryScreen navigation={navigation} />;
  }
  return (
    <Screen
      title={t("onboarding.setup.title")}
      offlineMessage={null}
      right={
        <IconButton
          icon="account-outline"
          label={t("account.title")}
          onPress={() => navigation.navigate("Account")}
        />
      }
    >
      {uploadStatus === "rejected" && <TransferCards />}
      {uploadStatus === "rejected" ? <DraftRejection /> : <SetupProgress />}
    </Screen>
  );
}
