interface Phrases {
  readonly [key: string]: string | Phrases;
}

/**
 * The same keys as the Korean. English may add `key_one` for a count of one. The bare key serves
 * every other count, so both languages are right on Hermes, which has no Intl.PluralRules.
 */
type Translation<T> = {
  [K in keyof T]: T[K] extends string ? string : Translation<T[K]>;
} & {
  [K in keyof T & string as `${K}_one`]?: string;
};

interface Copy<T> {
  ko: T;
  en: Translation<NoInfer<T>>;
}

export function defineCopy<const T extends Phrases>(copy: Copy<T>): Copy<T> {
  return copy;
}
