import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useConfirm } from "../../context/ConfirmContext";
import { signOut } from "../../store/session/sessionThunks";
import { selectUnsyncedCount } from "../../store/syncQueue/syncSelectors";
import { Button } from "../common";

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const unsyncedCount = useSelector(selectUnsyncedCount);

  function confirmDataLoss() {
    return confirm({
      title: t("account.signOut.unsyncedTitle", { count: unsyncedCount }),
      message: t("account.signOut.unsyncedMessage"),
      confirmLabel: t("account.signOut.unsyncedConfirm"),
      isDestructive: true,
    });
  }

  async function handlePress() {
    if (unsyncedCount === 0 || (await confirmDataLoss())) {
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
