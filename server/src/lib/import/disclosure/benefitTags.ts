import { categoryOf, type CoverageType } from '@naranhi/core/lib/taxonomy';
import { fold } from '@naranhi/core/utils/text';
import { sole } from './prose';

/** What a benefit is stands at the start of its wording; conditions follow. */
const MAX_LENGTH = 200;

type Rules = readonly (readonly [RegExp, CoverageType])[];

/** Waived or returned premiums name illnesses without paying for them. */
const NOT_COVER = /납입면제|납입지원|보험료(?:지원|환급|페이백)|^만기|축하금/;
const STAY_OR_SURGERY = /수술|입원/;
const BRAIN_HEART_TREATMENT = /수술|입원|통원|내원|주요치료|산정특례|검사|혈전|재활/;

const NAMED_CANCERS: Rules = [
  [/재진단암|재발암|전이암|두번째암|[이2]차암/g, 'cancer.recurrent'],
  [/고액(?:치료비)?(?:관련)?암|백혈병|골수암|뇌암/g, 'cancer.highCost'],
  [/중증갑상선암/g, 'cancer'],
  [/유사암|갑상선암|기타피부암|제자리암|상피내암|경계성종양|대장점막내암/g, 'cancer.minor'],
  [/소액(?:치료비)?(?:관련)?암|유방암|전립선암|생식기(?:관련)?암/g, 'cancer.reduced'],
  [/(?:위|간|폐|대장|소장|췌장|식도|후두|방광|선|성별|특정|특화|주요|[남여]성|\d대)암/g, 'cancer'],
];

const BRAIN_AND_HEART: Rules = [
  [/(?<!특정)뇌혈관질환/, 'brainHeart.cerebrovascular'],
  [/뇌졸[중증]|뇌출혈.*뇌경색|뇌경색.*뇌출혈/, 'brainHeart.stroke'],
  [/뇌출혈/, 'brainHeart.haemorrhage'],
  [/(?<!특정)허혈성?심장?질환/, 'brainHeart.ischaemic'],
  [/심근경색/, 'brainHeart.heartAttack'],
  [/(?<!심)부정맥|심부전|심장판막|심근병/, 'brainHeart.otherHeart'],
];

const DENTAL: Rules = [
  [/보존|충전|크라운|레진|인레이|아말감/, 'dental.restore'],
  [/보철|임플란트|브릿지|틀니/, 'dental.prosthetic'],
  [/치수치료|신경치료|치주|잇몸|치석|스케일링/, 'dental.gum'],
];

const CARE: Rules = [
  [/경[도증](?:이상)?치매|치매.*경[도증](?!이상장기)|cdr1/, 'care.dementiaMild'],
  // "Mild or worse" pays for severe dementia too.
  [/중증(?:알츠하이머)?치매|이상치매|치매.*(?:중증|[도증]이상)|cdr3/, 'care.dementiaSevere'],
  [/장기요양|재가급여|시설급여|야간보호|ltc/, 'care.longTerm'],
  [/간병인|간호.?간병/, 'care.carer'],
];

const OTHERS: Rules = [
  [/노후실손/, 'medical.senior'],
  [/유병력?자실손/, 'medical.preexisting'],
  [/3대비급여|도수치료|비급여.*(?:실손|의료비)/, 'medical.nonCovered'],
  [/(?<!노후|자)실손/, 'medical.standard'],
  [/선천|저체중|주산기|신생아|미숙아/, 'child.newborn'],
  [/임신|산후|산모|산과질환|태반|유산(?:진단|수술|입원)/, 'child.pregnancy'],
  [/골절|화상|깁스/, 'accident.fracture'],
  [/(?:재해|상해|사고)(?:고도|후유){0,2}장해/, 'accident.disability'],
  [/벌금|변호사선임|교통사고처리|형사합의/, 'accident.driver'],
  [/배상책임/, 'accident.liability'],
  [/수술(?!동반)/, 'hospital.surgery'],
  [/중환자실|상급병실|1인실/, 'hospital.room'],
  [/^(?!.*(?:중환자실|상급병실|1인실|실손|의료비)).*입원/, 'hospital.daily'],
];

function matching(rules: Rules, text: string): CoverageType[] {
  return rules.filter(([pattern]) => pattern.test(text)).map(([, type]) => type);
}

/** 암진단비(유사암제외) and 고액암 이외의 암 both name what they do not cover. */
function withoutExclusions(text: string): string {
  return text
    .replace(/[([](?:[^()[\]]|\([^()]*\))*제외[)\]]/g, '')
    .replace(/(?:중증|초기)(?:갑상선암)?이외의?(?=갑상선암)/g, (word) =>
      word.startsWith('초기') ? '중증' : '',
    )
    .replace(/[^()[\]]*(?:이외의?|제외한?)/g, '');
}

function deathTags(text: string): CoverageType[] {
  if (/선지급(?!서비스)|(?<![a-z])[cg]i(?:보험금|진단|치료|보장)|중대한?질병/.test(text)) {
    return ['death.ci'];
  }
  if (/정기(?:사망)?(?:보장)?특약/.test(text)) return ['death.term'];
  if (!/사망|유족/.test(text)) return [];
  const accidental = /(?:재해|상해|사고).{0,20}사망/.test(text) && !text.includes('질병');
  return [accidental ? 'death.accident' : 'death'];
}

function cancerTags(text: string): CoverageType[] {
  if (!/암|경계성종양|백혈병/.test(text)) return [];
  if (/항암|주요치료|중입자|양성자/.test(text)) return ['cancer.treatment'];
  if (STAY_OR_SURGERY.test(text)) return ['cancer.hospital'];
  if (/통원|직접(?:적인)?치료|한방치료|재활치료|통합치료/.test(text)) return ['cancer.treatment'];
  if (/사망|검사/.test(text)) return ['cancer'];

  const tags: CoverageType[] = [];
  let rest = text;
  for (const [pattern, type] of NAMED_CANCERS) {
    const without = rest.replace(pattern, ' ');
    if (without !== rest) tags.push(type);
    rest = without;
  }
  return rest.includes('암') ? ['cancer.general', ...tags] : tags;
}

function brainAndHeartTags(text: string): CoverageType[] {
  const named = /뇌(?:혈관|졸|출혈|경색|질환|심)|심(?:장|근|혈관|질환|부전|뇌)|(?<!심)부정맥/.test(
    text,
  );
  if (!named || text.includes('외상성')) return [];
  // The specific coverages are sums paid on diagnosis.
  const tags = BRAIN_HEART_TREATMENT.test(text) ? [] : matching(BRAIN_AND_HEART, text);
  return tags.length > 0 ? tags : ['brainHeart'];
}

function tagsIn(text: string): CoverageType[] {
  // The first kind that fits decides, so that cancer surgery does not count as any surgery.
  const kinds: CoverageType[][] = [
    [...cancerTags(text), ...brainAndHeartTags(text), ...matching(CARE, text)],
    deathTags(text),
    matching(DENTAL, text),
    matching(OTHERS, text),
    /치매|간병/.test(text) ? ['care'] : [],
    /치[과아]|영구치|발치|구내방사선|파노라마/.test(text) ? ['dental'] : [],
  ];
  return [...new Set(kinds.find((tags) => tags.length > 0))];
}

function prepare(text: string): string {
  const plain = fold(text.slice(0, MAX_LENGTH)).replace(/['"‘’“”「」『』]|국립암센터/g, '');
  return withoutExclusions(plain);
}

/** The event on which a benefit pays, without its provisos and waiting periods. */
function prepareEvent(reason: string): string {
  const [statement = ''] = reason.slice(0, MAX_LENGTH).split(/다만|단,|※|\* ?이외/, 1);
  // "An accident or any cause other than an accident" excludes nothing.
  const event = prepare(fold(statement).replace(/재해또는재해이외의/g, '재해또는'));
  // A reward for staying well names the illness that must not occur.
  if (/살아|생존/.test(event) && (/않고|없이/.test(event) || !/진단|장해|판정/.test(event)))
    return '';
  return (
    event
      // Major surgery and major burns are triggers of critical-illness cover.
      .replace(/[가-힣]{1,2}보장개시일|(?:중대한|\d대|주요)수술|중대한화상/g, '')
      .replace(/재해.{0,50}장해/, '재해장해')
  );
}

function tagEvent(event: string): CoverageType[] {
  const tags = tagsIn(event);
  // 2대질병 are brain and heart disease, and 3대질병 adds cancer.
  const hasBrainHeart = tags.some((tag) => categoryOf(tag) === 'brainHeart');
  if (!hasBrainHeart && /(?<!\d)[23]대질[병환]/.test(event)) return [...tags, 'brainHeart'];
  return tags.length === 0 && /재해|교통사고/.test(event) && !event.includes('질병')
    ? ['accident']
    : tags;
}

/** Where a name is broader than its benefit, the event on which it pays gives the closer tags. */
function refineTags(
  title: string,
  nameTags: CoverageType[],
  eventTags: CoverageType[],
): CoverageType[] {
  // Each insurer decides which cancers its 소액암 means.
  if (title.includes('소액') && eventTags.includes('cancer.minor')) {
    return [...new Set<CoverageType>([...nameTags, 'cancer.minor'])];
  }
  const tag = sole(nameTags);
  if (tag === 'death' && eventTags[0] === 'death.accident') return ['death.accident'];

  const isBroad =
    (tag === 'brainHeart' && !BRAIN_HEART_TREATMENT.test(title)) ||
    (tag === 'cancer.general' && !/진단|일반암/.test(title) && !eventTags.includes(tag));
  if (!isBroad) return nameTags;
  const closerTags = eventTags.filter((type) => categoryOf(type) === categoryOf(tag));
  return closerTags.length > 0 ? closerTags : nameTags;
}

/**
 * The coverages that a benefit provides, closest first; a category alone where no specific one
 * fits. `reason` is the event on which it pays.
 */
export function tagBenefit(name: string, reason = ''): CoverageType[] {
  const title = prepare(name);
  if (NOT_COVER.test(title.replace(/납입면제[가-힣]{0,3}형/g, ''))) return [];

  // A rider's name may begin with its product's: 치매간병보험 골절특약.
  const nameTags = tagsIn(title.replace(/^.*보험(?![금료])(?=.+특약)/, ''));
  const eventTags = reason ? tagEvent(prepareEvent(reason)) : [];
  return nameTags.length === 0 ? eventTags : refineTags(title, nameTags, eventTags);
}
