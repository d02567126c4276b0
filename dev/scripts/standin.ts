import { Command } from 'commander';
import { writeSamples } from '../samples/files';
import { openSampleStores } from '../server/sampleStores';
import { runUntilStopped } from './lifetime';
import { parseFaultFlags, serve } from './serve';
import { step } from './step';

const faults = parseFaultFlags(
  new Command('npm run dev:standin --').description(
    'Runs the app and the API with the samples in memory. Needs no database.',
  ),
);

await runUntilStopped((lifetime) =>
  serve(lifetime, {
    faults,
    async openStores() {
      const catalogFile = await step('Writing the samples', () => writeSamples(lifetime.signal));
      return step('Reading their policies', () => openSampleStores(catalogFile));
    },
  }),
);
