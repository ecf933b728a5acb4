import { addDays } from "@homestamp/domain/dates";
import { LIMITS } from "@homestamp/domain/limits";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import {
  Card,
  DateField,
  FormScreen,
  LoadingGate,
  MoneyField,
  Text,
  TextField,
} from "../../../components/common";
import { PriceBadge } from "../../../components/requests/PriceBadge";
import { useServices } from "../../../context/ServicesContext";
import { useClosingApiForm } from "../../../hooks/useClosingApiForm";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { selectToday } from "../../../store/device/deviceSlice";
import {
  useCreateQuoteMutation,
  useGetRequestQuery,
  useReviseQuoteMutation,
} from "../../../store/requests/requestsApi";
import { formatFairRange } from "../../../utils/requestDisplay";
import { RequestHeading } from "../RequestHeading";

function QuoteForm({ request }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const [newId] = useState(useServices().createId);
  const [createQuote] = useCreateQuoteMutation();
  const [reviseQuote] = useReviseQuoteMutation();
  const [quote] = request.quotes;
  const [mode] = useState(quote ? "revise" : "create");

  const form = useClosingApiForm({
    defaultValues: {
      amountCents: quote?.amountCents ?? null,
      earliestDate: quote?.earliestDate ?? addDays(today, 1),
      message: quote?.message ?? "",
    },
    codeToField: { quote_date_past: "earliestDate" },
    doneMessage: t(`pros.quote.${mode}.done`),
    onSubmit: (terms) =>
      quote
        ? reviseQuote({ id: quote.id, ...terms }).unwrap()
        : createQuote({ id: newId, requestId: request.id, ...terms }).unwrap(),
  });
  const { control } = form;
  const amountCents = useWatch({ control, name: "amountCents" });
  const hasBadge = !useIsLargeText() && amountCents > 0;
  const range = formatFairRange(request.snapshot);

  return (
    <FormScreen
      form={form}
      title={t("pros.quote.yours")}
      submitLabel={t(`pros.quote.${mode}.submit`)}
    >
      <Card>
        <RequestHeading request={request} />
      </Card>
      <MoneyField
        required
        control={control}
        name="amountCents"
        label={t("pros.quote.amount")}
        hint={range ? t("pros.quote.amountHint", { range }) : undefined}
        right={hasBadge && <PriceBadge amountCents={amountCents} snapshot={request.snapshot} />}
        rules={{ min: { value: 1, message: t("pros.quote.amountAboveZero") } }}
      />
      <DateField
        required
        control={control}
        name="earliestDate"
        label={t("pros.quote.earliestDate")}
        hint={request.window && t("pros.quote.dateHint", { window: request.window })}
        minimumDate={today}
      />
      <TextField
        multiline
        control={control}
        name="message"
        label={t("pros.quote.message")}
        placeholder={t("pros.quote.messageExample")}
        rules={{ maxLength: LIMITS.textLength }}
      />
      <Text variant="secondary">{t("pros.quote.terms")}</Text>
    </FormScreen>
  );
}

export function QuoteFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <LoadingGate title={t("pros.quote.yours")} query={useGetRequestQuery(route.params.requestId)}>
      {(request) => <QuoteForm request={request} />}
    </LoadingGate>
  );
}
