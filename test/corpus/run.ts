import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const CHECKS = ['disclosures', 'policies', 'answers', 'journeys'];

const [folder, ...chosen] = process.argv.slice(2);
const dataDir = folder && resolve(process.env.INIT_CWD ?? '.', folder);
if (!dataDir || !existsSync(dataDir) || chosen.some((name) => !CHECKS.includes(name))) {
  console.error(`Usage: npm run test:corpus -- DIR [${CHECKS.join('|')}…]`);
  process.exit(2);
}

const names = chosen.length > 0 ? chosen : CHECKS;
let failed = 0;
for (const name of names) {
  console.log(`\n# ${name}`);
  try {
    const { check } = await import(`./${name}.ts`);
    await check(dataDir);
  } catch (error) {
    failed++;
    console.error(error);
  }
}
console.log(`\ncorpus: ${names.length - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
