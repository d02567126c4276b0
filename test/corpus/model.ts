import { join } from 'node:path';
import { citesRightPage, readQuestions, withPolicies } from './questions';

const [dataDir] = process.argv.slice(2);
const { LLM_BASE_URL, LLM_MODEL } = process.env;
if (!dataDir || !LLM_BASE_URL || !LLM_MODEL) {
  console.error('Usage: LLM_BASE_URL=… LLM_MODEL=… npx tsx test/corpus/model.ts DIR');
  process.exit(2);
}

const questions = await readQuestions(join(dataDir, 'questions.jsonl'));
const counts = new Map<string, number>();
const seconds: number[] = [];

await withPolicies(dataDir, { LLM_BASE_URL, LLM_MODEL }, async (ask) => {
  for (const question of questions) {
    const start = performance.now();
    const reply = await ask(question);
    seconds.push((performance.now() - start) / 1000);

    const outcome = [question.pages.length > 0 ? 'answerable' : 'unanswerable'];
    if (!reply) outcome.push('failed call');
    else if (!reply.found) outcome.push('not found');
    else
      outcome.push(
        reply.generated ? 'generated' : 'quoted',
        citesRightPage(question, reply.citations) ? 'right page' : 'wrong page',
      );
    const label = outcome.join(', ');
    counts.set(label, (counts.get(label) ?? 0) + 1);
    console.log(`${question.id}: ${label}${reply?.generated ? `\n  ${reply.answer}` : ''}`);
  }
});

seconds.sort((a, b) => a - b);
console.table(Object.fromEntries([...counts].sort()));
console.log(
  `median ${seconds[Math.floor(seconds.length / 2)]!.toFixed(1)} s, slowest ${seconds.at(-1)!.toFixed(1)} s`,
);
