import { defineCopy } from './defineCopy';

export const search = defineCopy({ ko: {}, en: {} });
