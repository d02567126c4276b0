import { subjects, type Subject } from '../notation';
import { ANY_ILLNESS, ANY_SURGERY, CANCER, MEDICAL_BILLS } from './covers';

/** No list has every disease or operation, but a Korean medical noun ends in its class. */
const SUBJECTS_BY_SUFFIX: [RegExp, Subject[]][] = [
  [
    /.(암|육종|세포종)$/,
    subjects('cause', `${CANCER}, ${MEDICAL_BILLS}`, '암, 일반암, 악성신생물'),
  ],
  [
    /..(염|병|증후군|궤양|질환)$|...(?<!보증|[면허록수분격인검영])증$/,
    subjects('cause', ANY_ILLNESS, '질병으로 인하여, 질병 또는'),
  ],
  [/..(?<![기미예마])술$/, subjects('cost', ANY_SURGERY, '수술분류표')],
];

/** The classes of nouns that the lexicon does not list: 족저근막염 is an illness. */
export function inferSubjects(nouns: string[]): Subject[] {
  return SUBJECTS_BY_SUFFIX.flatMap(([suffix, inferred]) =>
    nouns.some((noun) => suffix.test(noun)) ? inferred : [],
  );
}
