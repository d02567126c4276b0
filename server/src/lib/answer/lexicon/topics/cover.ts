import { defineTopic, type Topic } from '../notation';
import { JOINED } from '../wordings';

export const GRANT = defineTopic({
  name: 'what is paid',
  heading:
    /(?<!않는|아니하는)(보험금|급여금|자금)의?(종류및)?지급사유$|보상하는(손해|사항|내용)|보상내용|보장내용|보장종목$|담보종목$|(손해|비용)의범위/,
  terms: '지급사유, 보상하는 손해, 보장내용, 보상내용, 보장범위',
  cues: `뭘/뭐/무엇/어떤/어디까지/무슨 + 보장/보상, 어떤 경우/어떨 때 + 보험금
    what + cover/covered/benefits`,
  hints: `청구, claim, 보장, 보상, 보험금, 지원, 혜택, 대 주-, 내 주-, 해 주-, 나오-, 됨, 될까, 되는, 받을 수, 받나, 받아, 주나, 줘요, 되나, 돼요, 되요, 커버, 적용, 지급, 탈 수, 처리
    cover, pay, paid, benefit, reimburse, compensat, insured, include`,
  phrases: '지급합니다, 보상합니다, 보상하여 드립니다, 지급하여 드립니다',
});

export const EXCLUSION = defineTopic({
  name: 'what is not paid',
  heading:
    /(지급|보상|보장)(등을|을|이)?(하|되|하여드리)지(않|아니)|면책(사[유항]|조항|$)|보[장상]제외$|제외사항/,
  terms: '지급하지 않는 사유, 보상하지 않는, 면책사유, 면책사항, 부지급',
  cues: `안 나오는, 받지 못하는, 받을 수 없는, 안 주는, 못 받는, 안 되는 + 경우/게/건/거/것/항목, 안 해 주는, 지급하지 않, 지급되지 않, 보장하지 않, 보장되지 않, 제외, 예외
    exclud, exclusion, not covered, not cover, not pay, not paid, isnt covered, wont + pay/cover, doesnt + cover/pay`,
  hints: '면책, 못 받-, 안 나오-',
  phrases: '지급하지 않습니다, 보상하지 않습니다, 드리지 않습니다, 아니합니다',
});

export const WAITING = defineTopic({
  name: 'waiting period',
  heading: /보장의?개시|면책기간|대기기간/,
  terms: '면책기간, 대기기간, 보장개시일',
  cues: `가입하자마자, 들자마자, 90일, 기다려야, ${JOINED} + 만에/직후/얼마 안/지나야/바로/다음 날/한 달/두 달/며칠/일주일/열흘/보름/주 됐/일 됐/주밖에
    언제부터 + 보장/보상/받-/나오-, when + cover + start/begin, waiting period, wait, right after, soon after, immediately
    month/week/days + after + signing/joining/buying/enrol`,
  phrases:
    '날의 다음 날, 이내에 발생한 질병, 이내에 발생한, 90일, 보장개시일 전, 시작되기 전, 보장개시일은, 일째 되는 날, 일 동안, days after, coverage begins, cover starts',
});

export const REDUCTION = defineTopic({
  name: 'reduced early benefit',
  heading: /감액(기간|지급)|지급기준표|세부규정/,
  terms: '감액기간, 감액지급, 삭감기간',
  cues: `절반, 반만, 반밖에, 깎이-, 덜 받-, 덜 나오-, 1년/2년/일 년 + 안 되-/안에/이내/미만/지나야/전에
    전액/100/다 받-/다 주-/다 나오- + 언제/지나-/만에/개월/반년, ${JOINED} + 개월/반년/1년/일 년/2년
     half, reduced + benefit/payout/period, first year, full amount + when`,
  hints: '감액',
  phrases: '1년 미만, 2년 미만, 1년 이내, 2년 이내, 의 50, 50 지급, 50 를',
});

export const AMOUNT = defineTopic({
  name: 'amount',
  heading: /지급기준표|지급보험금의?계산|지급금액/,
  terms: '지급금액, 지급액, 지급기준',
  cues: '',
  hints: '얼마, 가입금액, 보험금액, 몇 프로, 몇 퍼센트, 액수, how much, amount, percent',
  phrases: '지급금액, 가입금액의, 만원, 가입금액을',
});

export const DEFINITION = defineTopic({
  name: 'definition',
  heading: /정의|용어/,
  terms: '정의',
  cues: `무슨 뜻, 무슨 말, 뜻이, 의미, 이란, 란 게, 라는 게, 뭘 말하-, 무엇을 말하-, 어떤 걸 말하-, 어떻게 구분
    define, definition, mean, meaning, what counts as
      란 무엇인, 란 뭔가요, 란 뭐예요, 란 뭐에요, 이 뭔 소리, 뭔 말, 뭔 뜻`,
  hints: '뭐예요, 뭐에요, 뭔가요, 뭐죠, 뭐야, 뭔데, what is a, what is an',
  phrases: '라 함은, 말합니다, 말하며, 의미합니다',
});

export const LIMIT = defineTopic({
  name: 'limit',
  heading: /한도/,
  terms: '보상한도, 지급한도, 한도',
  cues: `최대, 최고, 최장, 얼마까지, 며칠까지, 몇 일까지, 며칠 동안, 며칠치, 몇 번까지, 몇 회, 횟수, 1년에 몇, 몇 개까지
      limit, maximum, cap, up to, how many + days/times/visits/sessions`,
  phrases: '한도로, 한도, 연간, 최고',
});

export const PROOF = defineTopic({
  name: 'proof of diagnosis',
  heading: /진단확정/,
  terms: '진단확정',
  cues: `확진, 진단 + 어떻게/누가/어디서/어떤 검사/무슨 검사/인정/기준/방법, 조직검사 + 꼭/없이/해야/필요
      biopsy, diagnos + confirm/how is/how must/how does/proof/who can/who must/test
      조직검사 + 안 하-/못 하-, 의사 + 소견만/말만
      어느 과/무슨 과/어떤 의사/어느 병원 + 진단, mri/ct/영상/검사 + 인정/안 나와도/없어도`,
  phrases: '진단확정은, 진단은, 전문의, 내려져야, 내려야, 현미경 소견',
});

/** Sides of a question about cover. They say which clause on a subject is wanted. */
export const COVER_TOPICS: Topic[] = [
  GRANT,
  EXCLUSION,
  WAITING,
  REDUCTION,
  AMOUNT,
  DEFINITION,
  defineTopic({
    name: 'what falls under a term',
    heading: /정의|분류표|범위/,
    terms: '분류표',
    cues: '질병코드, 분류번호, 어떤 병/무슨 병/어떤 질병/어떤 것/뭐뭐 + 들어가-/포함/해당, which + diseases/conditions',
    hints:
      '해당하-, 해당되-, 인정, 치나요, 쳐 주-, 보나요, 분류, 포함, 범위, count as, considered, qualify, classif',
    phrases: '말합니다, 포함합니다, 제외합니다',
  }),
  PROOF,
  defineTopic({
    name: 'deductible',
    heading: /자기부담|공제금액|지급보험금의?계산/,
    terms: '자기부담금, 공제금액, 자기부담, 본인부담, 보상비율',
    cues: `내 돈/제 돈 + 내야/얼마/들어, 자부담, 자비, 내가/제가/본인이 + 부담/내야/내는, 빼고/떼고/제하고 + 주-/나오-, 공제
      deductible, copay, co pay, excess, out of pocket, coinsurance`,
    phrases: '자기부담금, 공제금액, 공제한, 뺀 금액, 차감, 보상비율',
  }),
  LIMIT,
  defineTopic({
    name: 'repeat claims',
    heading: /지급에관한세부규정|지급기준표/,
    terms: '최초 1회',
    cues: `또 + 받-/나오-/주-/걸리-, 다시 + 받-/나오-/걸리-/입원, 두 번, 여러 번, 한 번만, 몇 번, 매번, 때마다, 반복, 동시에, 둘 다, 각각, 여러 군데
      again, twice, more than once, only once, second time, each time, every time, both
      같은 + 부위/병/질병/사고 + 또/다시, 재입원, 재수술, 중복 지급
      합치-, 합산`,
    phrases: '최초 1회, 1회에 한, 1회한, 1회당, 2회 이상, 두 가지 이상, 각각, 동일한, 더하여, 합산',
  }),
  defineTopic({
    name: 'existing conditions',
    heading: /지급에관한세부규정|보상하지않는|계약전알릴의무$/,
    terms: '기왕증, 기왕력, 기존 질환',
    cues: `가입 전/가입하기 전/들기 전/원래/이미/예전부터/전부터 + 병/질병/질환/아프-/앓-/진단/치료, 지병
      pre existing, preexisting, already + had/have/sick/diagnosed
      가입 전/가입하기 전/들기 전 + 있던/있었/생긴`,
    phrases: '청약일 이전, 과거, 이미 감염, 이전에 진단, 5년이 지나, 이전에 이미, 사실대로 알려야',
  }),
  defineTopic({
    name: 'assessing a disability',
    heading: /지급(등)?에관한세부규정/,
    terms: '장해판정시기, 장해지급률의 결정',
    cues: `장해/장애/후유증 + 판정/진단/확정 + 언제/시기/얼마나 지나-, 더 나빠지-, 더 심해지-, 악화, disabilit + assess, gets worse, worsen`,
    phrases: '180일, 악화된, 고정될',
  }),
  defineTopic({
    name: 'underinsurance',
    heading: /지급보험금의?계산/,
    terms: '일부보험, 비례하여 보상',
    cues: `집값/시세/가치/건물값 + 적게/낮게/덜 + 가입/들-, underinsur`,
    phrases: '보험가액, 보다 작을 때',
  }),
];

export function isAboutCover(asked: Topic): boolean {
  return COVER_TOPICS.includes(asked);
}
