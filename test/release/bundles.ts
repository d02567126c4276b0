// npm run check:bundles: the phone bundles build, and hold only what the app ships.
import assert from 'node:assert/strict';
import { exportBundles, HAS_BYTECODE } from './exportBundles';

const NOT_SHIPPED =
  /^\/(dev|test|server|\w+\/test)\/|\/node_modules\/(pdfjs-dist|react-native-web)\//;

for (const { platform, sources, bytes } of await exportBundles()) {
  // If the paths took another form, the check below would pass whatever the bundle held.
  assert.ok(sources.includes('/app/index.ts'), `The ${platform} source map lacks /app/index.ts.`);
  const strays = sources.filter((source) => NOT_SHIPPED.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds:\n${strays.join('\n')}`);

  const form = HAS_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
  console.log(
    `${platform}: ${(bytes / 1e6).toFixed(2)} MB of ${form}, ${sources.length} modules, none from dev/ or test/`,
  );
}
