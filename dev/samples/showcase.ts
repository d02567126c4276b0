import type { Traits } from './offers';

/** Products that are always in the sample catalog, for tests and screenshots. */
export const SHOWCASE = {
  /** 가온 든든암보험: non-renewable, priced at every age, with a policy and a URL with a query. */
  cancer: 'gaon-cancer-1',
  renewable: 'nuri-cancer-renewable-1',
  /** Priced for age 40 only. */
  otherAge: 'dasom-cancer-care-1',
  simplified: 'mirinae-cancer-simplified-1',
  discontinued: 'bodeum-cancer-1',
  womenOnly: 'pogeun-cancer-women-1',
  undisclosed: 'saebom-cancer-care-1',
  /** No code, date, entry ages, renewal type or policy. */
  sparse: 'yunseul-cancer-1',
  yearly: 'keunsol-accident-1',
  single: 'onsaemi-legacy-1',
  dollar: 'chorong-legacy-1',
  child: 'haeoreum-child-1',
};

const PLAIN: Partial<Traits> = {
  saleStatus: 'onSale',
  disclosure: 'everyAge',
  hasPolicy: true,
  editionCount: 1,
  nameIndex: 0,
};

/** What is not left to chance about them. */
export const PINNED_TRAITS: Record<string, Partial<Traits>> = {
  [SHOWCASE.cancer]: { ...PLAIN, refundType: 'lowSurrender' },
  [SHOWCASE.renewable]: PLAIN,
  [SHOWCASE.otherAge]: { ...PLAIN, disclosure: 'oneAge', refundType: 'pure' },
  [SHOWCASE.simplified]: { ...PLAIN, refundType: 'pure' },
  [SHOWCASE.discontinued]: {
    ...PLAIN,
    saleStatus: 'discontinued',
    refundType: 'pure',
    nameIndex: 1,
  },
  [SHOWCASE.womenOnly]: PLAIN,
  [SHOWCASE.undisclosed]: { ...PLAIN, disclosure: 'none', nameIndex: 1 },
  [SHOWCASE.sparse]: { ...PLAIN, disclosure: 'sparse', hasPolicy: false, nameIndex: 2 },
  [SHOWCASE.yearly]: { ...PLAIN, disclosure: 'yearly' },
  [SHOWCASE.single]: { ...PLAIN, disclosure: 'single', refundType: 'standard' },
  [SHOWCASE.dollar]: { ...PLAIN, disclosure: 'dollar', refundType: 'standard' },
  [SHOWCASE.child]: PLAIN,
};
