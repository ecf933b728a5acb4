import { Column, Row, Text } from "../common";

/** The first line of a card: a picture, a title with its subtitle, and a value. */
export function CardHeading({ left, title, subtitle, value }) {
  return (
    <Row>
      {left}
      <Column fill gap={0}>
        <Text variant="button">{title}</Text>
        {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
      </Column>
      {Boolean(value) && (
        <Text variant="heading" maxFontSizeMultiplier={1.3}>
          {value}
        </Text>
      )}
    </Row>
  );
}
