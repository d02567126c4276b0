import { defineCopy } from './defineCopy';

export const policy = defineCopy({ ko: {}, en: {} });
