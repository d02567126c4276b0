import { productPathSchema, searchQuerySchema } from '@naranhi/core/lib/contract/products';
import { DEFAULT_SORT, search } from '@naranhi/core/lib/search/search';
import { Router } from 'express';
import { parseInput } from '../../components/parseInput';
import { listPremiums } from '../../lib/cachedProduct';
import { serializeDetail, serializePage } from '../../lib/productJson';
import type { Catalog } from '../../services/catalog';
import { decodeCursor, encodeCursor } from './cursor';

export function createProductRoutes(catalog: Catalog): Router {
  return Router()
    .get('/products', (request, response) => {
      const query = parseInput(searchQuerySchema, request.query);
      const cursor = query.cursor
        ? decodeCursor(query.cursor, query.sort ?? DEFAULT_SORT)
        : undefined;
      const { index, summaryBytesByPosition } = catalog.current();
      const { count, hits, next, hidden } = search(index, query, cursor);

      const items = hits.map(({ position, price }) => ({
        summaryBytes: summaryBytesByPosition[position]!,
        price,
      }));
      const page = serializePage(items, {
        count,
        nextCursor: next && encodeCursor(next),
        hidden: cursor ? undefined : hidden,
      });
      response.type('json').send(page);
    })
    .get('/products/:id', (request, response) => {
      const { id } = parseInput(productPathSchema, request.params);
      const product = catalog.findProduct(id);
      response.type('json').send(serializeDetail(product.json, listPremiums(product)));
    });
}
