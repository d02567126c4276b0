import { defineCopy } from './defineCopy';

export const onboarding = defineCopy({ ko: {}, en: {} });
