import { fold } from '@naranhi/core/utils/text';
import { presentNote } from './prose';

/** A note that opens with a plan, or names the dearer refund type, tells namesakes apart. */
const PLAN = /^(?:\d[종형](?:\([^()]{1,30}\))?|순수보장형)(?=[,/\s]|$)|만기환급형/;

/** A list item that is only a gender, an age or both: not `19세는 만 연령 기준`. */
const EXAMPLE_PERSON =
  /(?<=^|[,./] ?)(?:[남여][자성](?: ?\d{1,2}세)?|\d{1,2}세(?: ?[남여][자성])?)(?: ?기준)? ?(?:[,./] ?|$)/gm;

/** The product's name, followed by its plan where only the note (비고) gives that. */
export function planName(name: string, note: string): string {
  const plan = PLAN.exec(note)?.[0];
  return plan && !fold(name).includes(fold(plan)) ? `${name} ${plan}` : name;
}

/** The note is the same in every download, so its `남자, 40세` is not whom the quote is for. */
export function noteForAnyone(note: string): string | null {
  return presentNote(note.replace(EXAMPLE_PERSON, '').replace(/[,/] ?$/gm, ''));
}
