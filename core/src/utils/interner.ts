/** Returns the first value seen with the same JSON as `value`. Results must not be mutated. */
export type Interner = <Value>(value: Value) => Value;

export function createInterner(): Interner {
  const valuesByJson = new Map<string, unknown>();
  return <Value>(value: Value): Value => {
    const json = JSON.stringify(value);
    if (!valuesByJson.has(json)) valuesByJson.set(json, value);
    return valuesByJson.get(json) as Value;
  };
}
