import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Button, DateField, ErrorBanner, ListCard } from "../../../components/common";
import { useConfirm } from "../../../context/ConfirmContext";
import { useToast } from "../../../context/ToastContext";
import { useApiForm } from "../../../hooks/useApiForm";
import { selectToday } from "../../../store/device/deviceSlice";
import { useChangeClosingDateMutation } from "../../../store/transfers/transfersApi";
import { CancelTransferButton } from "./CancelTransferButton";
import { ExportRow } from "./ExportRow";
import { TransferSummary } from "./TransferSummary";

function ClosingDateForm({ transfer }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useSelector(selectToday);
  const [changeClosingDate] = useChangeClosingDateMutation();

  function confirmImmediateMove() {
    return confirm({
      title: t("transfers.moveNow.title"),
      message: t("transfers.moveNow.message"),
      confirmLabel: t("transfers.moveNow.confirm"),
      isDestructive: true,
    });
  }

  const form = useApiForm({
    defaultValues: { closingDate: transfer.closingDate },
    codeToField: { closing_date_too_late: "closingDate" },
    async onSubmit({ closingDate }) {
      const isImmediate = transfer.status === "accepted" && closingDate <= today;
      if (isImmediate && !(await confirmImmediateMove())) return;
      await changeClosingDate({ id: transfer.id, closingDate }).unwrap();
      showToast(t("transfers.dateChanged"));
    },
  });
  const isChanged =
    useWatch({ control: form.control, name: "closingDate" }) !== transfer.closingDate;

  return (
    <>
      <DateField control={form.control} name="closingDate" label={t("transfers.closingDate")} />
      <ErrorBanner error={form.error} />
      {isChanged && (
        <Button label={t("transfers.saveDate")} loading={form.isSubmitting} onPress={form.submit} />
      )}
    </>
  );
}

export function SellerProgress({ transfer }) {
  return (
    <>
      <TransferSummary transfer={transfer} />
      <ClosingDateForm key={transfer.closingDate} transfer={transfer} />
      <ListCard>
        <ExportRow homeId={transfer.homeId} />
      </ListCard>
      <CancelTransferButton transfer={transfer} />
    </>
  );
}
