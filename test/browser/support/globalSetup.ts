import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { writeSamples } from '../../../dev/samples/files';
import { createScratchDatabase } from '../../../dev/scripts/database';
import { DEV } from '../../../dev/scripts/paths';
import { exportWebApp } from '../../../dev/scripts/webApp';
import { ingest } from '../../support/processes';

const cleanUps: (() => Promise<void>)[] = [];

async function buildApp() {
  await mkdir(join(DEV, '.cache'), { recursive: true });
  const folder = await mkdtemp(join(DEV, '.cache/web-'));
  cleanUps.push(() => rm(folder, { recursive: true, force: true }));
  await exportWebApp(folder);
  process.env.TEST_APP = folder;
}

async function loadSamples() {
  const database = await createScratchDatabase('browser');
  cleanUps.push(database.drop);
  await ingest(database.url, [await writeSamples()]);
  process.env.TEST_DATABASE_URL = database.url;
}

async function tearDown() {
  await Promise.all(cleanUps.map((cleanUp) => cleanUp()));
}

/** Makes whichever of TEST_APP and TEST_DATABASE_URL is not given, for the workers to inherit. */
export default async function globalSetup() {
  const results = await Promise.allSettled([
    process.env.TEST_APP || buildApp(),
    process.env.TEST_DATABASE_URL || loadSamples(),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (!failure) return tearDown;
  await tearDown();
  throw failure.reason;
}
