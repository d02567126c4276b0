import { defineCopy } from './defineCopy';

export const questions = defineCopy({ ko: {}, en: {} });
