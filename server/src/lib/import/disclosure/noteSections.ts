import { compact } from './prose';

const MAX_HEADING_LENGTH = 40;
const MARKER =
  /^"?(\d{1,2}(?:\.(?!\d{1,3}[%.)배만억])|,?(?=보험|가입|납입))|\(?\d{1,2}\)|[가나다라마바사아]\.|[①-⑳]|-\.?|[○●◦□■ㅁㅇ*※·▶])?/;

/** A heading that follows another on one line. */
const RUN_ON_HEADING = / (?=\d{1,2}\. ?(?:보험|가입|납입))|(?<=납|만기) ?\/ ?(?=보험기간 ?:)/g;

/** Words that may surround a topic in a heading, as in 위 보험료 및 보험가격지수 예시는. */
const FILLER =
  /위|상기|주[계걔]약|주보험|피보험자|보증비용|예시|산출시?|작성|세부|기준|조건|공시|및|[,/·()]/;

const TOPICS = {
  entryAge: /가입(?:\(전환\)|가능)?(?:나이|연령)/,
  term: /보험기간/,
  payment: /(?:보험료)?납입기간/,
  cycle: /(?:보험료)?납입(?:주기|방법)/,
  indexBasis: /(?:보험료?)?가격지수/,
  breadthBasis: /보장범위지수/,
  premiumBasis: /보험료(?!납입|할인|의|가(?!입)|를)/,
  rider: /(?:선[택태]|의무부가|주요)?특약/,
};

type Topic = keyof typeof TOPICS;

/** What a note says under each heading, compacted. Empty where it has no such heading. */
export type NoteSections = Record<Topic, string>;

const TOPIC_NAMES = Object.keys(TOPICS) as Topic[];
const HEADING_WORD = new RegExp(
  [...TOPIC_NAMES.map((topic) => `(?<${topic}>${TOPICS[topic].source})`), FILLER.source].join('|'),
  'gy',
);

interface Line {
  /** The kind of list marker, the same for `1.` and `2.`. */
  marker: string;
  text: string;
  topics: Topic[];
  /** What follows the heading. */
  body: string;
}

function readLine(line: string): Line {
  const [lead = '', marker = ''] = MARKER.exec(line) ?? [];
  const text = line.slice(lead.length);
  const words = [...text.slice(0, MAX_HEADING_LENGTH).matchAll(HEADING_WORD)];
  const heading = words.map(([word]) => word).join('');
  const body = text.slice(heading.replace(/\($/, '').length);
  let topics = TOPIC_NAMES.filter((topic) => words.some(({ groups }) => groups?.[topic]));

  // A sentence may begin with 보험료 without giving its basis.
  if (!/예시|기준|산출/.test(heading) && !/^[:는은(\d]|^$/.test(body)) {
    topics = topics.filter((topic) => topic !== 'premiumBasis');
  }
  if (topics.includes('rider') && !/주계약|주보험/.test(heading)) topics = ['rider'];
  // In "보험료 예시기준(가입나이 40세…" the later words already belong to the basis.
  if (topics.some(isBasis)) topics = topics.filter(isBasis);
  return {
    marker: marker
      .replace(/^\d+,?$/, '1.')
      .replace(/\d+|[①-⑳]/, '1')
      .replace(/[가-힣]/, '가'),
    text,
    topics,
    body,
  };
}

function isBasis(topic: Topic): boolean {
  return topic.endsWith('Basis');
}

/** A numbered item that is a basis without its heading: `40세, 1억원, 20년납, 월납 기준`. */
function isBareBasis({ marker, text, topics }: Line): boolean {
  if (marker !== '1.' || topics.length > 0 || /특약|지수|비용|:/.test(text)) return false;
  return /\d세/.test(text) && text.includes('납') && text.endsWith('기준');
}

/**
 * Splits a note (특이사항) by its headings. Its lists nest, and a heading such as 보험기간 inside
 * the premium's basis describes the premium, not what the product offers.
 */
export function splitNote(note: string): NoteSections {
  const lines = compact(note.replace(RUN_ON_HEADING, '\n')).split('\n').map(readLine);
  const topMarker = lines.find(({ topics }) => topics.length > 0)?.marker;
  const sections = Object.fromEntries(TOPIC_NAMES.map((topic) => [topic, ''])) as NoteSections;

  const stated = new Set<Topic>();
  let open: Topic[] = [];
  for (const { marker, text, topics, body } of lines) {
    const inBasis = open.some(isBasis);
    const inDetail = inBasis || open.includes('rider');
    const starts =
      topics.some(isBasis) ||
      (marker === ''
        ? topics.length > 0 && (topMarker === '' || (!inDetail && open.length > 0))
        : marker === topMarker || /^(?:1\.|[□■])$/.test(marker) || topics[0] === 'rider');
    if (!starts && !inBasis && marker === '※') continue;
    // A later heading on the same topic is a remark on it.
    if (starts) open = topics.filter((topic) => !stated.has(topic));
    const content = starts ? body : text;
    for (const topic of open) {
      sections[topic] += `${content}\n`;
      if (/\d|납|종신/.test(content)) stated.add(topic);
    }
  }
  sections.premiumBasis ||= lines.find(isBareBasis)?.text ?? '';
  return sections;
}
