import express, { Router, type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

/** Passes everything on to Metro, with the websockets that fast refresh needs. */
export function metroSite(metroUrl: string): RequestHandler {
  return createProxyMiddleware({ target: metroUrl, ws: true });
}

/** Serves what `expo export` wrote. Any other path is a screen of the app. */
export function exportedSite(folder: string): RequestHandler {
  return Router()
    .use(express.static(folder))
    .get('/*path', (_request, response) => response.sendFile('index.html', { root: folder }));
}
