import { defineCopy } from './defineCopy';

export const compare = defineCopy({ ko: {}, en: {} });
