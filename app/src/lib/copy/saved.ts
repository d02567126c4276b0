import { defineCopy } from './defineCopy';

export const saved = defineCopy({ ko: {}, en: {} });
