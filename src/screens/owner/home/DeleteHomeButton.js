import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { Button, ErrorBanner } from "../../../components/common";
import { useConfirm } from "../../../context/ConfirmContext";
import { useToast } from "../../../context/ToastContext";
import { useDeleteHomeMutation } from "../../../store/homes/homesApi";
import { refreshRequested } from "../../../store/syncQueue/syncQueueSlice";
import { splitAddress } from "../../../utils/format";

export function DeleteHomeButton({ home, onDeleted }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const [deleteHome, { isLoading, error }] = useDeleteHomeMutation();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("home.details.deleteTitle", { street: splitAddress(home.address).street }),
      message: t("home.details.deleteMessage"),
      confirmLabel: t("home.details.deleteConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await deleteHome(home.id);
    if (result.error) return;
    onDeleted();
    dispatch(refreshRequested());
    showToast(t("home.details.deleted"));
  }

  return (
    <>
      <ErrorBanner error={error} />
      <Button
        variant="dangerText"
        label={t("home.details.delete")}
        loading={isLoading}
        onPress={confirmDeletion}
      />
    </>
  );
}
