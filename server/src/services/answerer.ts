import { NOT_FOUND_ANSWER } from '@naranhi/core/lib/contract/qa';
import { fold } from '@naranhi/core/utils/text';
import MiniSearch from 'minisearch';
import type { Answerer } from '../lib/ports/answerer';
import type { LanguageModel } from '../lib/ports/languageModel';
import type { PolicyReader } from '../lib/ports/policyReader';

export interface AnswererParts {
  policies: PolicyReader;
  model: LanguageModel | null;
}

function bigrams(text: string): string[] {
  const letters = [...fold(text)];
  return letters.slice(1).map((letter, at) => `${letters[at]}${letter}`);
}

export function createAnswerer({ policies }: AnswererParts): Answerer {
  return {
    async answer({ policyVersion, text }) {
      const chunks = await policies.readChunks(policyVersion);
      const index = new MiniSearch({ fields: ['heading', 'text'], tokenize: bigrams });
      index.addAll(chunks.map((chunk, id) => ({ ...chunk, id })));
      const citations = index
        .search(text)
        .slice(0, 1)
        .flatMap(({ id }) => chunks[id] ?? [])
        .map(({ page, heading, part, text }) => ({
          page,
          heading,
          part,
          quote: text.slice(0, 300),
        }));
      return {
        answer: citations[0]?.quote ?? NOT_FOUND_ANSWER,
        citations,
        found: citations.length > 0,
        generated: false,
        declined: false,
        highlights: [],
      };
    },
  };
}
