import type { CoverageType } from '@naranhi/core/lib/taxonomy';
import { fold } from '@naranhi/core/utils/text';

/** One of the life association's categories. */
export interface Listing {
  /** Part of its products' ids. */
  id: string;
  name: string;
  /** How an operator or a file name may call it in Korean. */
  words: RegExp;
  /** Ends the address of its page. */
  pageCode: string;
  /** Null where the category says nothing of what its products cover. */
  coverage: CoverageType | null;
}

const LISTINGS: readonly Listing[] = [
  { id: 'whole', name: '종신', words: /종신/, pageCode: '01', coverage: 'death.whole' },
  { id: 'term', name: '정기', words: /정기/, pageCode: '02', coverage: 'death.term' },
  { id: 'disease', name: '질병', words: /질병/, pageCode: '03', coverage: null },
  { id: 'cancer', name: '암', words: /암/, pageCode: '04', coverage: 'cancer' },
  { id: 'ci', name: 'CI', words: /씨아이/, pageCode: '05', coverage: 'death.ci' },
  { id: 'accident', name: '상해', words: /상해/, pageCode: '06', coverage: 'accident' },
  { id: 'child', name: '어린이', words: /어린이/, pageCode: '07', coverage: 'child.general' },
  { id: 'medical', name: '실손', words: /실손/, pageCode: '08', coverage: 'medical' },
  { id: 'dental', name: '치아', words: /치아/, pageCode: '09', coverage: 'dental' },
  { id: 'care', name: '간병/치매', words: /간병|치매/, pageCode: '10', coverage: 'care' },
];

/** What `--category` accepts, for help and messages. */
export const CATEGORY_CHOICES = LISTINGS.map(({ id, name }) => `${id} (${name})`).join(', ');

/** The one category that a text names, in Korean or English. */
export function findListing(text: string): Listing | undefined {
  const englishWords = text.toLowerCase().split(/[^a-z]+/);
  const named = LISTINGS.filter(
    ({ id, words }) => englishWords.includes(id) || words.test(fold(text)),
  );
  return named.length === 1 ? named[0] : undefined;
}

export function listingPage({ pageCode }: Listing): string {
  return `https://pub.insure.or.kr/compareDis/prodCompare/assurance/listNew.do?search_prodGroup=0244000100${pageCode}`;
}
