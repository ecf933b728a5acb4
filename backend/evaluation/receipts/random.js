import { hash } from "node:crypto";

/** A deterministic source of random values. */
export function createRandom(seed) {
  let drawCount = 0;
  const next = () => hash("sha256", `${seed}/${drawCount++}`, "buffer").readUInt32BE() / 2 ** 32;
  const between = (min, max) => min + next() * (max - min);
  const integer = (min, max) => Math.floor(between(min, max + 1));
  return {
    between,
    integer,
    pick: (items) => items[integer(0, items.length - 1)],
    digits: (count) => Array.from({ length: count }, () => integer(0, 9)).join(""),
  };
}
