import { splitAddress } from "../../utils/format";
import { Column, Text } from "../common";

/** A home's street and locality, in the colors of a `HeroPanel`. */
export function AddressHeading({ address }) {
  const { street, locality } = splitAddress(address);
  return (
    <Column gap={0}>
      <Text role="heading" variant="heading" color="onPrimary">
        {street}
      </Text>
      <Text variant="secondary" color="onPrimary">
        {locality}
      </Text>
    </Column>
  );
}
