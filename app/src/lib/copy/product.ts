import { defineCopy } from './defineCopy';

export const product = defineCopy({ ko: {}, en: {} });
