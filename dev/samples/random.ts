import { createHash } from 'node:crypto';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  int(min: number, max: number): number;
  chance(percent: number): boolean;
  pick<T>(items: readonly T[]): T;
}

/** Seeded by name, so that adding a plan or an insurer leaves the other products as they were. */
export function createRandom(name: string): Random {
  const generator = mersenne(createHash('sha256').update(name).digest().readInt32BE());
  const int = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    int,
    chance: (percent) => int(1, 100) <= percent,
    pick: (items) => items[int(0, items.length - 1)]!,
  };
}
