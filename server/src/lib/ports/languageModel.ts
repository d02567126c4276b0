import type { z } from 'zod';

export interface Prompt<Reply> {
  /** Our own words, and nothing else. */
  instructions: string;
  /** Whatever others wrote: the question and the clauses. It is sent as JSON. */
  data: object;
  reply: z.ZodType<Reply>;
  maxTokens: number;
}

export interface LanguageModel {
  /** Rejects unless the model gives the asked shape in time. No error repeats any of `data`. */
  complete<Reply>(prompt: Prompt<Reply>, signal: AbortSignal): Promise<Reply>;
}
