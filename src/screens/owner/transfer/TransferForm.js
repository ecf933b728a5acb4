import { normalizeEmail } from "@homestamp/domain/emailAddress";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { EmailField } from "../../../components/auth/AuthFields";
import { Banner, DateField, FormIntro, FormScreen, ListCard } from "../../../components/common";
import { useConfirm } from "../../../context/ConfirmContext";
import { useServices } from "../../../context/ServicesContext";
import { useApiForm } from "../../../hooks/useApiForm";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
import { selectToday } from "../../../store/device/deviceSlice";
import { selectHomes } from "../../../store/record/recordSelectors";
import { useCreateTransferMutation } from "../../../store/transfers/transfersApi";
import { formatLongDate, splitAddress } from "../../../utils/format";
import { ExportRow } from "./ExportRow";
import { TransferTerms } from "./TransferTerms";

export function TransferForm({ homeId, cancelledTransfer }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { createId } = useServices();
  const today = useSelector(selectToday);
  const home = useSelector(selectHomes).find(({ id }) => id === homeId);
  const street = splitAddress(home?.address ?? "").street;
  const [createTransfer] = useCreateTransferMutation();

  const form = useApiForm({
    defaultValues: { buyerEmail: "", closingDate: "" },
    codeToField: {
      invalid_email: "buyerEmail",
      transfer_to_self: "buyerEmail",
      closing_date_too_late: "closingDate",
    },
    async onSubmit({ closingDate, ...values }) {
      const buyerEmail = normalizeEmail(values.buyerEmail);
      const isConfirmed = await confirm({
        title: t("transfers.form.confirmTitle"),
        message: t(`transfers.form.${closingDate > today ? "confirmLater" : "confirmNow"}`, {
          email: buyerEmail,
          street,
          date: formatLongDate(closingDate),
        }),
        confirmLabel: t("transfers.form.confirm"),
        cancelLabel: t("transfers.form.edit"),
      });
      if (isConfirmed) {
        await createTransfer({ id: createId(), homeId, buyerEmail, closingDate }).unwrap();
      }
    },
  });
  useUnsavedChangesGuard(useFormState({ control: form.control }).isDirty);

  return (
    <FormScreen
      form={form}
      title={t("transfers.title")}
      submitLabel={t("transfers.form.submit")}
      offlineMessage={t("transfers.offline")}
    >
      {cancelledTransfer && (
        <Banner message={t("transfers.form.cancelled", { email: cancelledTransfer.buyerEmail })} />
      )}
      <FormIntro
        headline={t("transfers.form.headline")}
        message={t("transfers.form.message", { street })}
      />
      <ListCard>
        <ExportRow homeId={homeId} />
      </ListCard>
      <EmailField
        control={form.control}
        name="buyerEmail"
        label={t("transfers.form.buyerEmail")}
        autoComplete="off"
      />
      <DateField
        required
        control={form.control}
        name="closingDate"
        label={t("transfers.closingDate")}
        hint={t("transfers.form.closingHint")}
      />
      <TransferTerms side="seller" />
    </FormScreen>
  );
}
