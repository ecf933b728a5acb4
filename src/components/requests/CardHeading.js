import { useIsLargeText } from "../../hooks/useIsLargeText";
import { Column, Row, Text } from "../common";

/** The first line of a card. With large text, `left` is hidden and `value` moves below the title. */
export function CardHeading({ left, title, subtitle, value, right }) {
  const isLargeText = useIsLargeText();
  const valueText = Boolean(value) && <Text variant="heading">{value}</Text>;
  return (
    <Row>
      {!isLargeText && left}
      <Column fill gap={0}>
        <Text variant="button">{title}</Text>
        {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
        {isLargeText && valueText}
      </Column>
      {!isLargeText && valueText}
      {right}
    </Row>
  );
}
