import { useTranslation } from "react-i18next";

import { Column, RadioCard, Text } from "../../../components/common";
import { spacing } from "../../../styles/tokens";
import { formatLongDate } from "../../../utils/format";

/** @param {{row: number, value: string, choices: {order: string, date: string}[]}} props.question */
export function DateOrderQuestion({ question: { row, value, choices }, onChoose }) {
  const { t } = useTranslation();
  const title = t("import.dateOrder.question", { value });
  return (
    <>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textSecondary">{t("import.dateOrder.explanation", { row })}</Text>
      <Column role="radiogroup" aria-label={title} gap={spacing.sm}>
        {choices.map(({ order, date }) => (
          <RadioCard
            key={order}
            selected={false}
            label={formatLongDate(date)}
            description={t(`import.dateOrder.orders.${order}`)}
            onPress={() => onChoose(order)}
          />
        ))}
      </Column>
    </>
  );
}
