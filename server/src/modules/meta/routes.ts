import type { Health } from '@naranhi/core/lib/contract/meta';
import { Router } from 'express';
import type { Catalog } from '../../services/catalog';

export function metaRoutes(catalog: Catalog): Router {
  return Router()
    .get('/meta', (_request, response) => {
      response.json(catalog.current().meta);
    })
    .get('/health', (_request, response) => {
      // Searches outlive the database, so its absence must not take a process out of rotation.
      const { productCount } = catalog.current().meta;
      response.json({ status: 'ok', productCount } satisfies Health);
    });
}
