/** A set of small whole numbers, 32 to a word. Sets that meet must have the same capacity. */
export type Bitset = Int32Array;

const POOL_WORD_COUNT = 2 ** 14;
let pool = new Int32Array(0);
let poolOffset = 0;

/** A search needs a dozen sets, and a view on a shared buffer costs far less than a new buffer. */
function allocateWords(wordCount: number): Bitset {
  if (poolOffset + wordCount > pool.length) {
    pool = new Int32Array(Math.max(POOL_WORD_COUNT, wordCount));
    poolOffset = 0;
  }
  poolOffset += wordCount;
  return pool.subarray(poolOffset - wordCount, poolOffset);
}

export function emptySet(capacity: number): Bitset {
  return allocateWords(Math.ceil(capacity / 32));
}

export function copySet(set: Bitset): Bitset {
  const copy = allocateWords(set.length);
  copy.set(set);
  return copy;
}

export function add(set: Bitset, member: number): void {
  set[member >>> 5]! |= 1 << member;
}

export function removeMember(set: Bitset, member: number): void {
  set[member >>> 5]! &= ~(1 << member);
}

export function has(set: Bitset, member: number): boolean {
  return (set[member >>> 5]! & (1 << member)) !== 0;
}

/** Returns the smallest member that is at least `start`, or -1 if there is none. */
export function findNextMember(set: Bitset, start: number): number {
  let mask = -1 << start;
  for (let word = start >>> 5; word < set.length; word++) {
    const bits = set[word]! & mask;
    if (bits !== 0) return word * 32 + getLowestBitIndex(bits);
    mask = -1;
  }
  return -1;
}

function getLowestBitIndex(bits: number): number {
  return 31 - Math.clz32(bits & -bits);
}

export function isEmpty(set: Bitset): boolean {
  return set.every((word) => word === 0);
}

/** Adds the members of `other` to `target`, and returns it. */
export function addAll(target: Bitset, other: Bitset | undefined): Bitset {
  if (!other) return target;
  const wordCount = target.length;
  for (let word = 0; word < wordCount; word++) target[word]! |= other[word]!;
  return target;
}

/** Removes the members of `other` from `target`, and returns it. */
export function removeAll(target: Bitset, other: Bitset): Bitset {
  const wordCount = target.length;
  for (let word = 0; word < wordCount; word++) target[word]! &= ~other[word]!;
  return target;
}

/** Removes from `target` what `other` lacks, and returns it. */
export function keepOnly(target: Bitset, other: Bitset | undefined): Bitset {
  if (!other) return target.fill(0);
  const wordCount = target.length;
  for (let word = 0; word < wordCount; word++) target[word]! &= other[word]!;
  return target;
}

/** Removes from `target` the members that fail `test`, and returns it. */
export function keepWhere(target: Bitset, test: (member: number) => boolean): Bitset {
  const wordCount = target.length;
  for (let word = 0; word < wordCount; word++) {
    for (let rest = target[word]!; rest !== 0; rest &= rest - 1) {
      const bit = rest & -rest;
      if (!test(word * 32 + getLowestBitIndex(bit))) target[word]! ^= bit;
    }
  }
  return target;
}

export function countBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** For each value that `valuesOf` gives, the positions of the items that have it. */
export function groupPositions<Item, Value>(
  items: readonly Item[],
  valuesOf: (item: Item) => Iterable<Value>,
): Map<Value, Bitset> {
  const groups = new Map<Value, Bitset>();
  items.forEach((item, position) => {
    for (const value of valuesOf(item)) {
      let group = groups.get(value);
      if (!group) groups.set(value, (group = emptySet(items.length)));
      add(group, position);
    }
  });
  return groups;
}
