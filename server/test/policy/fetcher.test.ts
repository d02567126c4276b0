import type { RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { createPolicyFetcher } from '../../src/plugins/policyFetcher';
import { listen } from '../../src/utils/listen';

function stream(bytes: number): RequestListener {
  return (_, response) => {
    const timer = setInterval(() => response.write(Buffer.alloc(bytes)), 5);
    response.on('close', () => clearInterval(timer));
  };
}

const ROUTES: Record<string, RequestListener> = {
  '/file': (_, response) => response.end('content'),
  '/moved': (_, response) => response.writeHead(302, { Location: '/file' }).end(),
  '/loop': (_, response) => response.writeHead(302, { Location: '/loop' }).end(),
  '/ftp': ({ headers }, response) =>
    response.writeHead(302, { Location: `ftp://${headers.host}/file` }).end(),
  '/gone': (_, response) => response.writeHead(404).end(),
  '/packed': (_, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(Buffer.alloc(2 ** 21))),
  '/cut': (_, response) =>
    response.writeHead(200, { 'Content-Length': 999 }).write('start', () => response.destroy()),
  '/endless': stream(2 ** 18),
  '/trickle': stream(1),
};

let requests = 0;
const server = await listen(
  (request, response) => {
    requests++;
    ROUTES[request.url!](request, response);
  },
  { host: '127.0.0.1', port: 0 },
);
afterAll(() => server.close());

const fetcher = createPolicyFetcher({ allowPrivateHosts: true, maxMegabytes: 1 });

test('a redirect is followed', async () => {
  expect(String(await fetcher.download(`${server.url}/moved`))).toBe('content');
});

test.each([
  ['/gone', 'missing', '404'],
  ['/loop', 'missing', 'redirects more than 5 times'],
  ['/ftp', 'missing', 'protocol'],
  ['/cut', 'damaged', 'broke off'],
  ['/endless', 'tooLarge', '1 MB'],
  ['/packed', 'tooLarge', '1 MB'],
])('%s is %s', async (path, problem, reason) => {
  await expect(fetcher.download(server.url + path)).rejects.toMatchObject({
    problem,
    message: expect.stringContaining(reason),
  });
});

test('a download that trickles is stopped at the time limit', async () => {
  const hurried = createPolicyFetcher({ allowPrivateHosts: true, timeLimitSeconds: 0.2 });
  await expect(hurried.download(`${server.url}/trickle`)).rejects.toThrow('within 0.2 s');
});

test('by default a private address is refused without being contacted', async () => {
  const before = requests;
  for (const url of [
    server.url,
    server.url.replace('127.0.0.1', 'localhost'),
    server.url.replace('http', 'https'),
  ]) {
    await expect(createPolicyFetcher().download(`${url}/file`)).rejects.toThrow(
      '--allow-private-hosts',
    );
  }
  expect(requests).toBe(before);
});

test('only http and https are fetched', async () => {
  await expect(fetcher.download(import.meta.url)).rejects.toThrow('only http and https');
});

test('a file must exist and be within the size limit', async () => {
  await expect(fetcher.readFile(join(tmpdir(), 'naranhi-absent.pdf'))).rejects.toThrow(
    'no such file',
  );
  await expect(fetcher.readFile(tmpdir())).rejects.toThrow('not a file');
  const strict = createPolicyFetcher({ maxMegabytes: 0.001 });
  await expect(strict.readFile(fileURLToPath(import.meta.url))).rejects.toMatchObject({
    problem: 'tooLarge',
  });
});
