import { defineCopy } from './defineCopy';

export const wizard = defineCopy({ ko: {}, en: {} });
