import { qaRequestSchema, quotaQuerySchema } from '@naranhi/core/lib/contract/qa';
import { json, Router } from 'express';
import { limitRate } from '../../components/limitRate';
import { parseInput } from '../../components/parseInput';
import { ANSWER_DEADLINE_MS, type Questions } from '../../services/questions';

/** Room for 300 decomposed syllables, each written as three JSON escapes. */
const BODY_LIMIT = '8kb';

export function qaRoutes(questions: Questions, perMinute: number): Router {
  return Router()
    .post('/qa', limitRate(perMinute), json({ limit: BODY_LIMIT }), async (request, response) => {
      const question = parseInput(qaRequestSchema, request.body);
      const waiting = new AbortController();
      const deadline = setTimeout(() => waiting.abort(), ANSWER_DEADLINE_MS);
      response.on('close', () => {
        clearTimeout(deadline);
        // Nobody pays for an answer that can no longer reach them.
        if (!response.writableEnded) waiting.abort();
      });
      response.json(await questions.ask(question, waiting.signal));
    })
    .get('/qa/quota', async (request, response) => {
      const { installId } = parseInput(quotaQuerySchema, request.query);
      response.json(await questions.quotaOf(installId));
    });
}
