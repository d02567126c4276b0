import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openapiDocument } from '../scripts/openapiDocument';

test('docs/openapi.json is what `npm run docs:openapi` makes of the contract', () => {
  const committed = readFileSync(new URL('../../docs/openapi.json', import.meta.url), 'utf8');
  expect(committed).toBe(openapiDocument());
});
