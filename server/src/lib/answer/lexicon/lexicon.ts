import type { Subject, Topic } from './notation';
import { ACCIDENTS } from './subjects/accidents';
import { BELONGINGS } from './subjects/belongings';
import { DISEASES } from './subjects/diseases';
import { SURROUNDINGS } from './subjects/surroundings';
import { TREATMENTS } from './subjects/treatments';
import { CLAIM_TOPICS } from './topics/claims';
import { COVER_TOPICS } from './topics/cover';
import { JOINING_TOPICS } from './topics/joining';
import { CONTRACT_END, KEEPING_TOPICS } from './topics/keeping';
import { PREMIUM_TOPICS } from './topics/premiums';

export const TOPICS: Topic[] = [
  JOINING_TOPICS,
  PREMIUM_TOPICS,
  KEEPING_TOPICS,
  CONTRACT_END,
  CLAIM_TOPICS,
  COVER_TOPICS,
].flat();

export const SUBJECTS: Subject[] = [
  DISEASES,
  TREATMENTS,
  ACCIDENTS,
  BELONGINGS,
  SURROUNDINGS,
].flat();
