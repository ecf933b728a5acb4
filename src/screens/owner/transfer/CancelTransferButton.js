import { useTranslation } from "react-i18next";
import { Button } from "../../../components/common";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import { useCancelTransferMutation } from "../../../store/transfers/transfersApi";

export function CancelTransferButton({ transfer }) {
  const { t } = useTranslation();
  const cancellation = useConfirmedMutation(useCancelTransferMutation);
  const action = transfer.side === "buyer" && transfer.status === "pending" ? "decline" : "cancel";

  const dialog = {
    title: t(`transfers.${action}.title`),
    message: t(`transfers.cancel.message.${transfer.side}`),
    confirmLabel: t(`transfers.${action}.confirm`),
    cancelLabel: t("transfers.cancel.keep"),
    doneMessage: t(`transfers.${action}.done`),
    isDestructive: true,
  };

  return (
    <Button
      variant="dangerText"
      label={t(`transfers.${action}.label`)}
      loading={cancellation.isLoading}
      onPress={() => cancellation.run(transfer.id, dialog)}
    />
  );
}
