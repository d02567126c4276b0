import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { SHOWCASE } from '../samples/showcase';
import { DATABASE_SERVER } from '../scripts/database';
import { ROOT } from '../scripts/paths';

const getJson = async (url: string) => (await fetch(url)).json();

/** Runs a script in a process group of its own, as a terminal does. */
function npmRun(script: string, args: string[] = [], env = {}) {
  const child = spawn('npm', ['run', '--silent', script, '--', ...args], {
    cwd: ROOT,
    detached: true,
    env: { ...process.env, HOST: '', PORT: '0', LLM_BASE_URL: '', LLM_MODEL: '', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const exited = once(child, 'close').then(([code]) => code);

  function signalGroup(signal: NodeJS.Signals | 0) {
    try {
      return process.kill(-child.pid!, signal);
    } catch {
      return false;
    }
  }
  async function interrupt() {
    signalGroup('SIGINT');
    await exited;
  }
  async function printed(pattern: RegExp) {
    while (!pattern.test(output)) {
      if (child.exitCode !== null || child.signalCode) throw new Error(output);
      await sleep(50);
    }
    return pattern.exec(output)![1];
  }
  onTestFinished(interrupt);

  return {
    exited,
    interrupt,
    printed,
    output: () => output,
    address: () => printed(/ready at (\S+)\n/),
    async expectNothingLeft() {
      await expect.poll(() => signalGroup(0), { timeout: 30_000 }).toBe(false);
      expect(await databaseNames()).not.toContain(await printed(/database (naranhi_dev_\w+)/));
    },
  };
}

async function databaseNames() {
  const client = new pg.Client(DATABASE_SERVER);
  await client.connect();
  const { rows } = await client.query('SELECT datname FROM pg_database');
  await client.end();
  return rows.map((row) => row.datname);
}

/** The address of a server that hangs up on everyone. */
async function deadDatabase() {
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { DATABASE_URL: `postgres://me@127.0.0.1:${(server.address() as AddressInfo).port}/db` };
}

async function catalogFile(text: string) {
  const folder = await mkdtemp(join(tmpdir(), 'naranhi-dev-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'catalog.json'), text);
  return join(folder, 'catalog.json');
}

describe('npm run dev', { timeout: 600_000 }, () => {
  it('serves the app and the samples at one address, and leaves nothing at Ctrl-C', async () => {
    const dev = npmRun('dev');
    const url = await dev.address();
    expect(dev.output().match(/http:\/\/\S+/g)).toEqual([url]);

    const page = await (await fetch(url)).text();
    for (const path of [/<script src="([^"]+)"/.exec(page)![1], '/pdfjs/pdf.worker.min.mjs']) {
      const script = await fetch(url + path);
      expect(script.headers.get('content-type')).toContain('javascript');
      await script.arrayBuffer();
    }
    const { product } = await getJson(`${url}/api/products/${SHOWCASE.cancer}`);
    expect(product).toMatchObject({ source: 'sample', policy: { status: 'ready' } });

    await dev.interrupt();
    await dev.expectNothingLeft();
  });

  it("serves an operator's files without the samples", async () => {
    const product = {
      insurerName: '시험생명',
      name: '시험 암보험',
      coverageTypes: ['cancer'],
      disclosureUrl: 'https://example.com/1',
    };
    const file = await catalogFile(JSON.stringify({ products: [product] }));
    const url = await npmRun('dev', [file, '--as-of', '2026-03-01']).address();
    expect(await getJson(`${url}/api/meta`)).toMatchObject({
      productCount: 1,
      sources: [{ source: 'operator' }],
    });
  });

  it('leaves nothing when stopped while it starts', async () => {
    const dev = npmRun('dev');
    await dev.printed(/Writing the samples/);
    await dev.interrupt();
    expect(dev.output()).not.toContain('ready at');
    await dev.expectNothingLeft();
  });

  it('names a bad file, prints no address and leaves nothing', async () => {
    const dev = npmRun('dev', [await catalogFile('{"products": [')]);
    expect(await dev.exited).toBe(1);
    expect(dev.output()).toContain('catalog.json');
    expect(dev.output()).not.toContain('ready at');
    await dev.expectNothingLeft();
  });

  it('says in two lines what to do without PostgreSQL', async () => {
    const dev = npmRun('dev', [], await deadDatabase());
    expect(await dev.exited).toBe(1);
    expect(dev.output().trim().split('\n')).toEqual([
      expect.stringContaining('DATABASE_URL'),
      expect.stringContaining('npm run dev:standin'),
    ]);
  });
});

describe('npm run dev:standin', { timeout: 600_000 }, () => {
  it('needs no database, and takes switches as flags', async () => {
    const flags = ['--delay-ms', '5', '--answerer', 'failing'];
    const url = await npmRun('dev:standin', flags, await deadDatabase()).address();
    expect((await getJson(`${url}/api/meta`)).insurers).toHaveLength(12);
    expect(await getJson(`${url}/dev/faults`)).toEqual({ delayMs: 5, answerer: 'failing' });
  });
});
