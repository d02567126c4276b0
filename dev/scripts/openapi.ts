import { writeFileSync } from 'node:fs';
import { openapiDocument } from './openapiDocument';

writeFileSync(new URL('../../docs/openapi.json', import.meta.url), openapiDocument());
