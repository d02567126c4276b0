import {
  productPathSchema,
  searchQuerySchema,
  type SearchPage,
} from '@naranhi/core/lib/contract/products';
import { DEFAULT_SORT, search } from '@naranhi/core/lib/search/search';
import { Router } from 'express';
import { parseInput } from '../../components/parseInput';
import { detailOf } from '../../lib/heldProduct';
import type { Catalog } from '../../services/catalog';
import { decodeCursor, encodeCursor } from './cursor';

export function productRoutes(catalog: Catalog): Router {
  return Router()
    .get('/products', (request, response) => {
      const query = parseInput(searchQuerySchema, request.query);
      const cursor = query.cursor
        ? decodeCursor(query.cursor, query.sort ?? DEFAULT_SORT)
        : undefined;
      const { count, items, next, hidden } = search(catalog.current().index, query, cursor);
      response.json({
        count,
        items,
        nextCursor: next && encodeCursor(next),
        hidden: cursor ? undefined : hidden,
      } satisfies SearchPage);
    })
    .get('/products/:id', (request, response) => {
      const { id } = parseInput(productPathSchema, request.params);
      response.json(detailOf(catalog.findProduct(id)));
    });
}
