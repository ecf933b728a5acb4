import { formatCents } from "@homestamp/domain/money";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipRow, Column, Text } from "../common";

/** The amounts found on a receipt. Pressing one enters it as the cost. */
export function AmountChoices({ control, reading: { totalCents, otherAmountsCents }, onChoose }) {
  const { t } = useTranslation();
  const costCents = useWatch({ control, name: "costCents" });
  const amounts = totalCents === null ? [] : [totalCents, ...otherAmountsCents];
  if (amounts.every((cents) => cents === costCents)) return null;

  const label = t("reading.receipt.amounts");
  return (
    <Column gap={0}>
      <Text variant="secondary">{label}</Text>
      <ChipRow
        label={label}
        options={amounts.map((cents) => ({ value: cents, label: formatCents(cents) }))}
        value={costCents}
        onChange={onChoose}
      />
    </Column>
  );
}
