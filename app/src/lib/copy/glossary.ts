import { defineCopy } from './defineCopy';

export const glossary = defineCopy({ ko: {}, en: {} });
