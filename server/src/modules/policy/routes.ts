import { pipeline } from 'node:stream/promises';
import type { PolicyProblem, PolicyState } from '@naranhi/core/lib/catalog';
import { clausesQuerySchema, type ClauseList } from '@naranhi/core/lib/contract/policy';
import { productPathSchema } from '@naranhi/core/lib/contract/products';
import { Router, type Request } from 'express';
import { parseInput } from '../../components/parseInput';
import { ApiError } from '../../lib/apiError';
import { listClauses, searchClauses } from '../../lib/policy/clauseSearch';
import type { PolicyReader } from '../../lib/ports/policyReader';
import { createPolicyDocuments } from '../../services/policyDocuments';

interface PolicyRouteParts {
  findProduct(id: string): { policy: PolicyState };
  policies: PolicyReader;
}

const REASONS: Record<PolicyProblem, string> = {
  none: 'This product has no policy document.',
  missing: 'The policy document could not be fetched.',
  notPdf: 'The policy document is not a PDF.',
  encrypted: 'The policy document is locked.',
  scanned: 'The policy document has no readable text.',
  damaged: 'The policy document is damaged.',
  tooLarge: 'The policy document is too large.',
};

export function createPolicyRoutes({ findProduct, policies }: PolicyRouteParts): Router {
  const documents = createPolicyDocuments(policies);

  function getPolicyVersion(request: Request): string {
    const { policy } = findProduct(parseInput(productPathSchema, request.params).id);
    if (policy.status !== 'ready') throw new ApiError('not_found', REASONS[policy.status]);
    return policy.version;
  }

  return Router()
    .get('/products/:id/policy', async (request, response) => {
      const version = getPolicyVersion(request);
      const etag = `"${version}"`;
      if (request.get('If-None-Match')?.includes(etag)) {
        response.status(304).set('ETag', etag).end();
        return;
      }
      const pdf = await documents.openPdf(version);
      if (!pdf) throw new ApiError('not_found', REASONS.missing);
      response.type('pdf').set({ ETag: etag, 'Content-Length': pdf.totalLength });
      if (request.method === 'HEAD') {
        response.end();
        return;
      }
      // On failure pipeline closes the connection, and the client sees a truncated body.
      await pipeline(pdf.slices, response).catch(() => undefined);
    })
    .get('/products/:id/clauses', async (request, response) => {
      const { query } = parseInput(clausesQuerySchema, request.query);
      const chunks = await documents.readChunks(getPolicyVersion(request));
      const clauses = query ? searchClauses(chunks, query) : listClauses(chunks);
      response.json({ clauses } satisfies ClauseList);
    });
}
