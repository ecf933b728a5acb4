const MAX_VARUINT_BYTES = 5;

/** Thrown for bytes that are not a well-formed OpenTimestamps proof. */
export class ProofFormatError extends Error {
  name = "ProofFormatError";
}

/** Reads the primitives of the OpenTimestamps format from `bytes`, front to back. */
export class ByteReader {
  #bytes;
  #offset = 0;

  constructor(bytes) {
    this.#bytes = bytes;
  }

  readBytes(length) {
    const end = this.#offset + length;
    if (end > this.#bytes.length) {
      throw new ProofFormatError(`input ends at byte ${this.#bytes.length}; expected ${end} bytes`);
    }
    const bytes = this.#bytes.subarray(this.#offset, end);
    this.#offset = end;
    return bytes;
  }

  readByte() {
    return this.readBytes(1)[0];
  }

  /** Reads an unsigned LEB128 integer. */
  readVaruint() {
    let value = 0;
    for (let byteIndex = 0; byteIndex < MAX_VARUINT_BYTES; byteIndex += 1) {
      const byte = this.readByte();
      value += (byte & 0x7f) * 128 ** byteIndex;
      if (byte < 0x80) return value;
    }
    throw new ProofFormatError(`varuint is longer than ${MAX_VARUINT_BYTES} bytes`);
  }

  readVarbytes(maxLength) {
    const length = this.readVaruint();
    if (length > maxLength) {
      throw new ProofFormatError(`length must be at most ${maxLength}; received ${length}`);
    }
    return this.readBytes(length);
  }

  assertEnd() {
    if (this.#offset < this.#bytes.length) {
      throw new ProofFormatError(`unexpected trailing data at byte ${this.#offset}`);
    }
  }
}

export function encodeVaruint(value) {
  const bytes = [];
  let remainder = value;
  while (remainder >= 0x80) {
    bytes.push((remainder % 128) + 0x80);
    remainder = Math.floor(remainder / 128);
  }
  return Buffer.from([...bytes, remainder]);
}

export function encodeVarbytes(bytes) {
  return Buffer.concat([encodeVaruint(bytes.length), bytes]);
}
