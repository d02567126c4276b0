import { Router } from 'express';
import type { Catalog } from '../../services/catalog';

export function metaRoutes(catalog: Catalog): Router {
  return Router()
    .get('/meta', (_request, response) => {
      response.json(catalog.current().meta);
    })
    .get('/health', (_request, response) => {
      // Searches outlive the database, so its absence must not take a process out of rotation.
      response.json({ status: 'ok', productCount: catalog.current().meta.productCount });
    });
}
