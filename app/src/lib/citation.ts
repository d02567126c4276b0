import { MAIN_CONTRACT, type Citation } from '@naranhi/core/lib/contract/policy';
import type { Language } from '@naranhi/core/lib/language';
import { translator } from './i18n';

/** A rider's name stays Korean, as the policy prints it. */
export function partLabel(part: string, language: Language): string {
  return part === MAIN_CONTRACT ? translator(language)('policy.mainContract') : part;
}

/** Quotations from one clause on one page lead to the same place, so they share a citation. */
export function mergeCitations(citations: readonly Citation[]): Citation[] {
  const places = new Map<string, Citation>();
  for (const citation of citations) {
    const place = [citation.page, citation.part, citation.heading].join('\n');
    const earlier = places.get(place);
    places.set(
      place,
      earlier ? { ...earlier, quote: `${earlier.quote}\n${citation.quote}` } : citation,
    );
  }
  return [...places.values()];
}
