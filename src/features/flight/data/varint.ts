// Zigzag base-128 varints. Arithmetic replaces bit shifts because timestamps exceed 32 bits.

export function encodeVarints(values: readonly number[]): Uint8Array {
  const bytes: number[] = [];
  for (const value of values) {
    if (!Number.isSafeInteger(value * 2)) throw new RangeError(`Cannot encode value ${value}`);
    let remainder = value < 0 ? -2 * value - 1 : 2 * value;
    while (remainder >= 128) {
      bytes.push(128 + (remainder % 128));
      remainder = Math.floor(remainder / 128);
    }
    bytes.push(remainder);
  }
  return Uint8Array.from(bytes);
}

export function decodeVarints(bytes: Uint8Array): number[] {
  const values: number[] = [];
  let zigzag = 0;
  let weight = 1;
  for (const byte of bytes) {
    zigzag += (byte % 128) * weight;
    weight *= 128;
    if (byte >= 128) continue;
    values.push(zigzag % 2 === 0 ? zigzag / 2 : -(zigzag + 1) / 2);
    zigzag = 0;
    weight = 1;
  }
  return values;
}
