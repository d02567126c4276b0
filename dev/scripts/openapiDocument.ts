import { productDetailSchema, productIdSchema } from '@naranhi/core/lib/catalog';
import { ERROR_STATUS, errorReplySchema, type ErrorCode } from '@naranhi/core/lib/contract/errors';
import { healthSchema, metaSchema } from '@naranhi/core/lib/contract/meta';
import { clauseListSchema, clausesQuerySchema } from '@naranhi/core/lib/contract/policy';
import { searchPageSchema, searchQuerySchema } from '@naranhi/core/lib/contract/products';
import {
  qaReplySchema,
  qaRequestSchema,
  quotaQuerySchema,
  quotaSchema,
} from '@naranhi/core/lib/contract/qa';
import { z } from 'zod';

interface Call {
  summary: string;
  query?: z.ZodObject;
  /** A call with a body is a POST. */
  body?: z.ZodType;
  reply: z.ZodType | 'pdf';
  errors?: ErrorCode[];
}

const CALLS: Record<string, Call> = {
  '/products': {
    summary: 'One page of the products that match. Without a query, age and gender are required.',
    query: searchQuerySchema,
    reply: searchPageSchema,
    errors: ['invalid_request'],
  },
  '/products/{id}': {
    summary: 'A product with its premiums and coverages.',
    reply: productDetailSchema,
    errors: ['invalid_request', 'not_found'],
  },
  '/products/{id}/policy': {
    summary: 'The policy document, as it was fetched at import.',
    reply: 'pdf',
    errors: ['invalid_request', 'not_found', 'unavailable'],
  },
  '/products/{id}/clauses': {
    summary: "The policy's clause list, or keyword hits in it.",
    query: clausesQuerySchema,
    reply: clauseListSchema,
    errors: ['invalid_request', 'not_found', 'unavailable'],
  },
  '/qa': {
    summary: "Answers a question from one product's policy.",
    body: qaRequestSchema,
    reply: qaReplySchema,
    errors: [
      'invalid_request',
      'not_found',
      'no_policy',
      'too_large',
      'quota_exceeded',
      'answer_failed',
      'unavailable',
    ],
  },
  '/qa/quota': {
    summary: 'The questions that an install has left today.',
    query: quotaQuerySchema,
    reply: quotaSchema,
    errors: ['invalid_request', 'unavailable'],
  },
  '/meta': { summary: "The catalog's insurers, sources and last update.", reply: metaSchema },
  '/health': { summary: 'Succeeds once the server can answer searches.', reply: healthSchema },
};

function jsonSchema(schema: z.ZodType): object {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io: 'input' });
  return rest;
}

function jsonContent(schema: z.ZodType): object {
  return { 'application/json': { schema: jsonSchema(schema) } };
}

function operation(path: string, { summary, query, body, reply, errors = [] }: Call): object {
  const parameters = Object.entries<z.ZodType>(query?.shape ?? {}).map(([name, field]) => ({
    name,
    in: 'query',
    required: !field.safeParse(undefined).success,
    schema: jsonSchema(field),
  }));
  if (path.includes('{id}')) {
    parameters.unshift({
      name: 'id',
      in: 'path',
      required: true,
      schema: jsonSchema(productIdSchema),
    });
  }

  const codes: ErrorCode[] = [...errors, 'rate_limited'];
  const refusals = codes.map((code) => [
    ERROR_STATUS[code],
    {
      description: codes.filter((other) => ERROR_STATUS[other] === ERROR_STATUS[code]).join(' or '),
      content: { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } },
    },
  ]);
  const content = reply === 'pdf' ? { 'application/pdf': {} } : jsonContent(reply);
  return {
    summary,
    parameters,
    requestBody: body && { required: true, content: jsonContent(body) },
    responses: { 200: { description: 'Success', content }, ...Object.fromEntries(refusals) },
  };
}

/** The API's OpenAPI description, made from the schemas that the server and the app use. */
export function openapiDocument(): string {
  const paths = Object.entries(CALLS).map(([path, call]) => [
    path,
    { [call.body ? 'post' : 'get']: operation(path, call) },
  ]);
  const document = {
    openapi: '3.1.0',
    info: { title: 'Naranhi API', version: '1.0.0' },
    paths: Object.fromEntries(paths),
    components: { schemas: { Error: jsonSchema(errorReplySchema) } },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
