import { defineCopy } from './defineCopy';

export const settings = defineCopy({ ko: {}, en: {} });
