import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { runOffline } from './expo';
import type { Lifetime } from './lifetime';
import { DEV } from './paths';

const PDFJS_FILES = ['legacy/build/pdf.worker.min.mjs', 'cmaps', 'standard_fonts', 'wasm'];

/** pdf.js fetches these while it runs. Expo refuses a symlink in public/. */
async function copyPdfjs(): Promise<void> {
  const from = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
  for (const name of PDFJS_FILES) {
    await cp(join(from, name), join(DEV, 'public/pdfjs', basename(name)), { recursive: true });
  }
}

export async function exportWebApp(folder: string): Promise<void> {
  await copyPdfjs();
  await runOffline('expo', ['export', '--platform', 'web', '--output-dir', folder], { cwd: DEV });
}

/** Metro builds on request, so ask for the page and its script as a browser would. */
async function buildFirstBundle(metroUrl: string, signal: AbortSignal): Promise<void> {
  let page: Response | undefined;
  while (!(page = await fetch(metroUrl, { signal }).catch(() => undefined))) {
    await sleep(200, undefined, { signal });
  }
  const html = await page.text();
  const script = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!script) throw new Error(`Metro serves no app:\n${html}`);

  const bundle = await fetch(new URL(script, metroUrl), { signal });
  const body = await bundle.text();
  if (!bundle.ok) throw new Error(`The app does not build:\n${JSON.parse(body).message}`);
}

/** Resolves with Metro's address once the app is built. */
export async function startMetro({ signal, defer, fail }: Lifetime): Promise<string> {
  await copyPdfjs();
  const port = await getPort();
  const metro = runOffline('expo', ['start', '--web', '--localhost', '--port', String(port)], {
    cwd: DEV,
    env: { NODE_ENV: 'development' },
    buffer: false,
    reject: false,
    cancelSignal: signal,
  });
  defer(() => metro);

  // Its start-up lines name a second address, where there is no API, so they are held back.
  let heldBack: string | null = '';
  metro.all.setEncoding('utf8').on('data', (text: string) => {
    if (heldBack === null) process.stdout.write(text);
    else heldBack += text;
  });
  void metro.then(() => fail(new Error(`Metro stopped.\n${heldBack ?? ''}`)));

  const url = `http://localhost:${port}`;
  await buildFirstBundle(url, signal);
  heldBack = null;
  return url;
}
