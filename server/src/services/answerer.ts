import type { Answer } from '@naranhi/core/lib/contract/qa';
import { LRUCache } from 'lru-cache';
import {
  answerWithQuotations,
  declineAdvice,
  findPassages,
  type Finding,
} from '../lib/answer/answers';
import { indexPolicy, type PolicyIndex } from '../lib/answer/document/policyIndex';
import { acceptDraft } from '../lib/answer/model/draft';
import { draftingPrompt, restatingPrompt } from '../lib/answer/model/prompts';
import { readQuestion } from '../lib/answer/question/reading';
import type { Answerer, Question } from '../lib/ports/answerer';
import type { LanguageModel } from '../lib/ports/languageModel';
import type { PolicyReader } from '../lib/ports/policyReader';

/** Live indexes only. Evicted ones also occupy the heap until the garbage collector runs. */
const INDEX_CACHE_BYTES = 56 * 1024 * 1024;

interface Parts {
  policies: PolicyReader;
  /** Without one, answers are quotations. */
  model: LanguageModel | null;
}

export function createAnswerer({ policies, model }: Parts): Answerer {
  // Questions that arrive while an index is being built wait for that one.
  const indexes = new LRUCache<string, PolicyIndex>({
    maxSize: INDEX_CACHE_BYTES,
    sizeCalculation: ({ bytes }) => Math.min(bytes, INDEX_CACHE_BYTES),
    fetchMethod: async (version) => indexPolicy(await policies.readChunks(version)),
    // An index that is evicted before it is ready still serves those who wait for it.
    ignoreFetchAbort: true,
  });

  return {
    async answer(question, signal) {
      const reading = readQuestion(question.text);
      if (reading.wantsAdvice) return declineAdvice(question.language);

      const index = await indexes.forceFetch(question.policyVersion);
      const findings = findPassages(index, reading);
      const generated =
        model && (await generateAnswer({ model, index, question, findings }, signal));
      return generated ?? answerWithQuotations(findings, reading);
    },
  };
}

interface GenerationInput {
  model: LanguageModel;
  index: PolicyIndex;
  question: Question;
  findings: Finding[];
}

/** Returns null if the draft is rejected or cites nothing, so the model never hides a finding. */
async function generateAnswer(
  { model, index, question: { text, language }, findings }: GenerationInput,
  signal: AbortSignal,
): Promise<Answer | null> {
  const { restated } = await model.complete(restatingPrompt(text), signal);
  const restatedFindings = findPassages(index, readQuestion(restated)).filter(({ statement }) =>
    findings.every((finding) => finding.statement !== statement),
  );
  const given = [...findings, ...restatedFindings];
  if (given.length === 0) return null;

  const draft = await model.complete(draftingPrompt(text, language, given), signal);
  return acceptDraft(draft, given, language);
}
