import { z } from 'zod';
import type { LanguageModel } from '../lib/ports/languageModel';

const MAX_REPLY_BYTES = 256 * 1024;

const completionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })], z.unknown()),
});

export interface ModelServerSettings {
  /** With or without the closing /v1. */
  baseUrl: string;
  model: string;
}

/** A model behind the chat-completions protocol, as llama.cpp and vLLM serve it. */
export function createModelServer({ baseUrl, model }: ModelServerSettings): LanguageModel {
  const url = `${baseUrl.replace(/(\/v1)?\/*$/, '')}/v1/chat/completions`;

  return {
    async complete({ instructions, data, reply, maxTokens }, signal) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        // A question goes to the configured server and nowhere else.
        redirect: 'error',
        signal,
        body: JSON.stringify({
          model,
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content: JSON.stringify(data) },
          ],
          temperature: 0,
          max_tokens: maxTokens,
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'reply', strict: true, schema: z.toJSONSchema(reply) },
          },
          // A reasoning model would spend the whole deadline thinking.
          chat_template_kwargs: { enable_thinking: false },
        }),
      });
      const body = await readBounded(response);
      if (!response.ok) throw new Error(`The model server answered ${response.status}`);

      const completion = parse(body, completionSchema, 'is not a chat completion');
      return parse(completion.choices[0].message.content, reply, 'does not have the asked shape');
    },
  };
}

async function readBounded(response: Response): Promise<string> {
  const pieces: Uint8Array[] = [];
  let size = 0;
  for await (const piece of response.body ?? []) {
    size += piece.length;
    if (size > MAX_REPLY_BYTES) throw new Error("The model server's reply is too large");
    pieces.push(piece);
  }
  return Buffer.concat(pieces).toString();
}

function parse<T>(json: string, schema: z.ZodType<T>, fault: string): T {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    // The parser's own error quotes the reply, which can repeat the question.
    throw new Error(`The model server's reply ${fault}`);
  }
}
