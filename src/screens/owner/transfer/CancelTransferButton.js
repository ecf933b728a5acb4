import { useTranslation } from "react-i18next";
import { Button } from "../../../components/common";
import { useConfirm } from "../../../context/ConfirmContext";
import { useToast } from "../../../context/ToastContext";
import { useCancelTransferMutation } from "../../../store/transfers/transfersApi";
import { getErrorMessage } from "../../../utils/errors";

export function CancelTransferButton({ transfer }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [cancelTransfer, { isLoading }] = useCancelTransferMutation();
  const action = transfer.side === "buyer" && transfer.status === "pending" ? "decline" : "cancel";

  async function confirmAndCancel() {
    const isConfirmed = await confirm({
      title: t(`transfers.${action}.title`),
      message: t(`transfers.cancel.message.${transfer.side}`),
      confirmLabel: t(`transfers.${action}.confirm`),
      cancelLabel: t("transfers.cancel.keep"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await cancelTransfer(transfer.id);
    if (error) showToast(getErrorMessage(error));
  }

  return (
    <Button
      variant="dangerText"
      label={t(`transfers.${action}.label`)}
      loading={isLoading}
      onPress={confirmAndCancel}
    />
  );
}
