import { defineCopy } from './defineCopy';

export const results = defineCopy({ ko: {}, en: {} });
