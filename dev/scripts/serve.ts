import type { LanguageModel } from '@naranhi/server/lib/ports/languageModel';
import { Command, Option } from 'commander';
import getPort, { portNumbers } from 'get-port';
import { z } from 'zod';
import { ANSWERER_MODES, faultsSchema, type Faults } from '../server/faults';
import { startFront, type Stores } from '../server/front';
import { metroSite } from '../server/sites';
import type { Lifetime } from './lifetime';
import { step } from './step';
import { startMetro } from './webApp';

/** Adds the fault switches to a command and reads the command line. */
export function parseFaultFlags(command: Command): Faults {
  command
    .option('--delay-ms <ms>', 'delay every API call', Number)
    .option('--error', 'answer every API call with a 500')
    .option('--rate-limited', "answer every API call with the rate limit's 429")
    .option('--quota-spent', "answer every question with the quota's 429")
    .option('--unreachable', 'drop every API connection')
    .addOption(new Option('--answerer <mode>', 'how answering behaves').choices(ANSWERER_MODES))
    .parse();
  const { data, error } = faultsSchema.safeParse(command.opts());
  return error ? command.error(z.prettifyError(error)) : data;
}

interface ServeOptions {
  openStores(): Promise<Stores>;
  faults: Faults;
  model?: LanguageModel | null;
}

/** Bundles the app while the data loads, then serves both at one address. */
export async function serve(
  lifetime: Lifetime,
  { openStores, ...options }: ServeOptions,
): Promise<void> {
  const bundling = step('Bundling the app', () => startMetro(lifetime));
  const opening = openStores();
  // If one fails, the other must stop before anything is cleaned up under it.
  await Promise.all([bundling.catch(lifetime.fail), opening.catch(lifetime.fail)]);
  lifetime.signal.throwIfAborted();

  const front = await startFront({
    ...options,
    stores: await opening,
    site: metroSite(await bundling),
    logLevel: 'warn',
    host: process.env.HOST || undefined,
    port: Number(process.env.PORT || (await getPort({ port: portNumbers(4300, 4399) }))),
  });
  lifetime.defer(front.stop);
  console.log(`\nNaranhi is ready at ${front.url}\nPress Ctrl-C to stop.`);
}
