import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DEV } from '../scripts/paths';
import { buildCatalog, policyFileOf } from './catalog';
import { drawOffers, type Offer } from './offers';
import { composePolicy } from './policy/compose';
import { FONT_FILES } from './policy/fonts';
import { renderPolicy } from './policy/render';

const SOURCES = join(DEV, 'samples');
const CACHE = join(DEV, '.cache/samples');

async function hashInputs(catalogJson: string): Promise<string> {
  const sources = (await readdir(SOURCES, { recursive: true }))
    .filter((name) => name.endsWith('.ts'))
    .map((name) => join(SOURCES, name));
  const hash = createHash('sha256').update(catalogJson);
  for (const file of [...sources.sort(), ...Object.values(FONT_FILES)]) {
    hash.update(await readFile(file));
  }
  return hash.digest('hex').slice(0, 12);
}

async function writePolicies(folder: string, offers: Offer[], signal?: AbortSignal): Promise<void> {
  await mkdir(join(folder, 'policies'));
  for (const offer of offers.filter(({ hasPolicy }) => hasPolicy)) {
    const pdf = await renderPolicy(composePolicy(offer));
    await writeFile(join(folder, policyFileOf(offer)), pdf, { signal });
  }
}

/** Writes the sample catalog and its policies unless they are there. Returns catalog.json's path. */
export async function writeSamples(signal?: AbortSignal): Promise<string> {
  const offers = drawOffers();
  const catalogJson = JSON.stringify(buildCatalog(offers));
  const folder = join(CACHE, await hashInputs(catalogJson));
  const catalogFile = join(folder, 'catalog.json');
  if (existsSync(catalogFile)) return catalogFile;

  // The folder appears whole or not at all, since a run can be stopped or can race another.
  await mkdir(CACHE, { recursive: true });
  const draft = await mkdtemp(`${folder}-`);
  try {
    await writePolicies(draft, offers, signal);
    await writeFile(join(draft, 'catalog.json'), catalogJson);
    await rename(draft, folder);
  } catch (error) {
    if (!existsSync(catalogFile)) throw error;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  return catalogFile;
}
