import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useConfirm } from "../../context/ConfirmContext";
import { selectDraft } from "../../store/onboarding/onboardingSlice";
import { signOut } from "../../store/session/sessionThunks";
import { selectUnsyncedCount } from "../../store/syncQueue/syncSelectors";
import { Button } from "../common";

/** Signing out erases the sync queue and a home that was not uploaded. */
function selectUnsavedCount(state) {
  return selectUnsyncedCount(state) + (selectDraft(state) ? 1 : 0);
}

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const unsavedCount = useSelector(selectUnsavedCount);

  function confirmDataLoss() {
    return confirm({
      title: t("account.signOut.unsyncedTitle", { count: unsavedCount }),
      message: t("account.signOut.unsyncedMessage"),
      confirmLabel: t("account.signOut.unsyncedConfirm"),
      isDestructive: true,
    });
  }

  async function handlePress() {
    if (unsavedCount === 0 || (await confirmDataLoss())) {
      dispatch(signOut());
    }
  }

  return (
    <Button
      variant="tonal"
      icon="logout"
      label={t("account.signOut.action")}
      onPress={handlePress}
    />
  );
}
