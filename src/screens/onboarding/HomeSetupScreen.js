import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { EmptyState, ErrorState, IconButton, Screen, Skeleton } from "../../components/common";
import { DraftScorePanel } from "../../components/home/DraftScorePanel";
import { TransferCards } from "../../components/transfers/TransferCards";
import { useIsOnline } from "../../hooks/useIsOnline";
import { selectDraft, selectDraftUploadStatus } from "../../store/onboarding/onboardingSlice";
import { selectHomes, selectRecordStatus } from "../../store/record/recordSelectors";
import { selectUser } from "../../store/session/sessionSlice";
import { refreshRequested, selectSyncError } from "../../store/syncQueue/syncQueueSlice";
import { AddressEntryScreen } from "./AddressEntryScreen";
import { DraftNextStep } from "./DraftNextStep";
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
        <EmptyState
          tone="warning"
          icon="cloud-off-outline"
          title={t("onboarding.setup.waitingTitle")}
          message={t(isOnline ? "onboarding.setup.delayed" : "onboarding.setup.offline")}
          actionLabel={t("common.retry")}
          actionIcon="refresh"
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
  const isEmailVerified = useSelector((state) => selectUser(state)?.isEmailVerified);
  const isRejected = uploadStatus === "rejected";
  const isSettled = isRecordReady && uploadStatus !== "uploading" && !isRejected;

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
      footer={isRejected && <DraftNextStep />}
      right={
        <IconButton
          icon="account-outline"
          label={t("account.title")}
          onPress={() => navigation.navigate("Account")}
        />
      }
    >
      {isRejected && isEmailVerified && <TransferCards />}
      {isRejected ? <DraftRejection /> : <SetupProgress />}
    </Screen>
  );
}
