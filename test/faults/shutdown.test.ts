import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../support/processes';
import { useSite } from '../support/site';
import { startDatabaseProxy } from './databaseProxy';

const site = useSite();
const POLL_OPTIONS = { timeout: 60_000, interval: 200 };

test('SIGTERM finishes a request in flight, takes no new one and exits with 0', async () => {
  const server = await site.serve();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const inFlight = request(`${server.url}/qa`, { method: 'POST', headers });
  await once(inFlight, 'continue');

  const exit = server.stop('SIGTERM');
  await expect
    .poll(() => server.get('/health').catch(() => 'refused'), POLL_OPTIONS)
    .toBe('refused');
  inFlight.end(JSON.stringify({ installId: randomUUID(), productId: 'p0', question: '청약 철회' }));
  const [response] = await once(inFlight, 'response');
  expect(await json(response)).toMatchObject({ found: true, remaining: 2 });
  expect(await exit).toBe(0);
});

test('SIGTERM to npm start reaches the server', async () => {
  const env = { ...process.env, DATABASE_URL: site.databaseUrl(), HOST: '127.0.0.1', PORT: '0' };
  const npm = spawn('npm', ['start'], { cwd: ROOT, env });
  onTestFinished(() => void npm.kill());
  let output = '';
  npm.stdout.on('data', (data) => (output += data));
  await expect.poll(() => output, POLL_OPTIONS).toContain('listening');

  npm.kill('SIGTERM');
  await expect.poll(() => output, POLL_OPTIONS).toContain('stopped');
});

test('SIGTERM exits with 0 while the database is unreachable', async () => {
  const proxy = await startDatabaseProxy(site.databaseUrl());
  onTestFinished(proxy.stop);
  const server = await site.serve({ DATABASE_URL: proxy.url });
  proxy.set('silent');
  expect(await server.stop('SIGTERM')).toBe(0);
});
