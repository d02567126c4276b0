/** A shorter shared beginning leaves room for the difference to show anyway. */
const LEAST_SHARED = 8;

function sharedLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length += 1;
  return length;
}

/** Drops the words that a name begins with in common with another: variants differ at the end. */
export function distinctName(name: string, names: readonly string[]): string {
  const shared = Math.max(
    0,
    ...names.map((other) => (other === name ? 0 : sharedLength(name, other))),
  );
  const wordStarts = [...name.matchAll(/[([]|(?<=[\s,_])\S/g)].map((match) => match.index);
  const cut = wordStarts.filter((start) => start <= shared).at(-1) ?? 0;
  return cut < LEAST_SHARED ? name : `…${name.slice(cut)}`;
}
