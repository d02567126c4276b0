import { defineCopy } from './defineCopy';

export const reminders = defineCopy({ ko: {}, en: {} });
