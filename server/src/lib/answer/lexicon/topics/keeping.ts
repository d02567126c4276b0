import { defineTopic, type Topic } from '../notation';
import { BENEFICIARY, CANCEL, GET_BACK, INSURER, PAID_IN, PREMIUM } from '../wordings';

export const CONTRACT_END = defineTopic({
  name: 'end of the contract',
  heading: /(계약|특약|약관)의?소멸/,
  terms: '계약의 소멸, 계약 소멸, 특약 소멸',
  cues: `죽-/사망/돌아가시-/받고 나-/받은 후/받은 뒤/타고 나- + 계약은/보험은/소멸/끝나-/없어지-/유지/한 푼/${PAID_IN}
      what happens + die/dies/death, policy/contract + end/continue + after`,
  hints: '소멸되-',
  phrases: '그때부터 효력이 없, 소멸, 사망 당시, 계약자적립액, 책임준비금',
});

/** Changing, renewing and ending a contract, and disputes over it. */
export const KEEPING_TOPICS: Topic[] = [
  {
    name: 'changing the contract',
    heading: /(계약|특약)내용의?변경/,
    terms: '계약내용의 변경, 계약 변경, 계약자 변경',
    cues: `계약자/명의/가입금액/납입기간/납입주기/보장금액/개시나이/지급형태 + 바꾸-/변경/넘기-/돌리-, 명의 이전
      연금 + 앞당기-/늦추-/당기-/땡기-/미루-/바꾸-/변경, change/switch/transfer + owner/policyholder/start age
      내 이름/제 이름/내 앞으로/제 앞으로/명의 + 가져오-/돌리-/바꾸-/옮기-, 보험/계약 + 물려주-/넘겨주-/넘겨받-
      give/transfer/assign/hand over + the policy/my policy/this policy`,
    keywords: '명의, 이름, 승계, 양도, 주인, 이전, ownership',
    phrases: '변경할 수 있, 승낙을 얻어',
  },
  {
    name: 'changing the beneficiary',
    heading: /(계약|특약)내용의?변경|수익자의?변경/,
    terms: '수익자 변경, 수익자를 변경',
    cues: `${BENEFICIARY} + 바꾸-/변경/넘기-/돌리-/해 놓-/해 두-/하고 싶, change/switch + beneficiary
      이혼/재혼/전남편/전처/전 부인 + 보험금/수익자/말고/가게/받-, divorce`,
    keywords: '한테 가게, 앞으로 돌리-, 한테만, 물려주-, 남기-, 몰아주-, ex wife, ex husband',
    phrases: '보험수익자를 변경할 수, 승낙이 필요하지, 승낙을 요하지',
  },
  {
    name: 'reducing the cover',
    heading: /(계약|특약)내용의?변경|가입금액의?감액/,
    terms: '감액완납, 가입금액을 감액, 가입금액 감액, 보험료를 감액',
    cues: `${PREMIUM}/가입금액/보장/금액 + 줄이-/낮추-/감액하-, reduce/lower/decrease + sum/cover/premium/amount
      부담 + 줄이-/낮추-, 특약 + 빼-/삭제/없애-, remove/drop + rider`,
    keywords: `내리-, 깎-, 축소, 다이어트, 절반으로, 버겁-, 버거워, 벅차-, 비싸-, 부담, downgrade
      scale back, cheaper`,
    phrases: '감액하고자, 감액된 부분은 해지',
  },
  {
    name: 'beneficiary',
    heading: /수익자의?지정/,
    terms: '보험수익자의 지정, 수익자 지정, 법정상속인',
    cues: `${BENEFICIARY} + 안 정하-/정하지/지정/없-/따로, 누가/누구 + 받-/타-/가져가-/지급/가나/나오-/수령
      who + receive/gets/get the/paid to, no/not/didnt/without/name/designate + beneficiary`,
    hints: '수익자, 상속, beneficiary, heir',
    keywords: '유족, 자식, 첫째, 장남, 나눠 가지-, 몫, 순위, 유산, 누구한테, next of kin, inherit',
    phrases: '지정하지 않은 때, 법정상속인',
  },
  {
    name: 'several holders',
    heading: /대표자의?지정/,
    terms: '대표자',
    cues: '수익자/계약자/상속인 + 여러/두 명/2명/둘 이상, multiple/several/two + beneficiaries/policyholders',
    phrases: '2명 이상, 대표자를 1명',
  },
  {
    name: 'cancelling',
    heading: /임의해지|^((보험)?계약의?)?해[지약]$/,
    terms: '임의해지',
    cues: `해지/해약 + 하고 싶/할 수/가능/언제든/아무 때/방법/하려/해도, 보험/계약 + 깨고/깨려/깰/그만두-/끊고/끊으려/그만하-/없애-
      cancel/terminate/quit/end + any time/anytime/policy/contract/insurance
      그만 넣-, 그만 붓-, 그만 내고, 보험/계약 + 정리하-/관두-/때려치-/접-/탈퇴, stop/leave/close + the policy/my policy/this policy/the plan`,
    hints: '해지, 해약, cancel, terminate',
    keywords: `중단, 끝내-, 그만, 관두-, 나오고 싶, 털-, 손 떼-, 파기, 해제, 필요 없-, get out
      no longer want`,
    phrases: '언제든지 계약을 해지, 환급금을 지급',
  },
  {
    name: 'withdrawing consent',
    heading: /서면동의철회/,
    terms: '서면동의 철회',
    cues: '동의 + 철회/취소/무르-/거두-, withdraw/revoke + consent',
    phrases: '서면동의를 장래를 향하여 철회, 언제든지',
  },
  {
    name: 'surrender value',
    heading: /^(해약|해지)환급금|보험료의?환급/,
    terms: '해약환급금, 해지환급금',
    cues: `${CANCEL} + ${GET_BACK}/${PAID_IN}/손해/얼마/한 푼, 무해지, 저해지, 남은/안 쓴/일찍 + ${GET_BACK}
      surrender, cash value, cancel/terminate + money back/refund/get back/early
      해지/해약/깨면/보험 + 위약금/페널티, 원금 + 보장/손실/까먹/회복, 환급률`,
    hints: `환급금, 원금
      손해 보-, 본전`,
    keywords:
      '쥐-, 건지-, 털고, 손실, 날리-, 까이-, 토막, 부었, 완납, 해약금, 해지금, 남는 돈, lose money',
    phrases: '산출방법서에 따라 계산, 환급금, 경과하지 않은 기간, 적거나 없, 단기요율',
    consequences: '적거나 없, 보다 적, 환급금이 없, 환급금은 없, 환급금을 지급하지 않',
  },
  {
    name: 'termination by the insurer',
    heading: /중대사유/,
    terms: '중대사유',
    cues: `보험사가/회사가/보험사에서/강제로/일방적 + 해지/끊-/자르-, 허위/거짓/가짜/부풀리-/조작/위조 + 청구, 보험사기
      insurer/company + cancel/terminate, false/fraudulent/fake + claim
      서류/영수증/진단서/입원 일수/금액 + 부풀리-/뻥튀기/꾸미-/가짜로/허위/고쳐서, 나이롱, exaggerat, inflate`,
    phrases: '고의로 보험금 지급사유를 발생, 위조 또는 변조, 1개월 이내, 해지할 수',
  },
  {
    name: 'unlawful sale',
    heading: /위법계약/,
    terms: '위법계약',
    cues: '법/금소법/소비자보호법 + 위반/어기-, 불법/위법/강요/강매/부당 + 판매/가입/권유/계약, illegal/unlawful + sale/sold/contract',
    phrases: '위반사항, 1년 이내, 5년, 해지를 요구',
  },
  {
    name: 'renewal',
    heading: /갱신|재가입/,
    terms: '갱신, 재가입, 비갱신',
    cues: `${PREMIUM} + 오르-/인상/비싸지-/바뀌-/변동/그대로, 만기/끝나- + 연장/다시 가입/이어, 자동 연장
      renew, renewal, renewable, premium + go up/increase/rise/change`,
    hints: '연장, 오르-',
    keywords: '만료, 기간 끝나-, 재계약, 재심사, 주기, 계속 가져가-, roll over',
    phrases: '자동으로 갱신, 갱신되, 15일 전, 갱신일 현재, 보험요율, 인상, 재가입',
  },
  {
    name: 'period of cover',
    heading: /보험기간|시기및종기/,
    terms: '보장기간',
    cues: `언제까지/몇 살까지/몇 세까지/몇 년 동안 + 보장/보상, 보험기간 + 언제/얼마/연장/어떻게/몇
      귀국/도착/일정 + 늦어지-/연장, how long + cover/last, until what age, policy term, extend + cover/period/trip`,
    phrases: '보험기간은, 만기, 연장, 마지막 날',
  },
  {
    name: 'maturity',
    heading: /만기(환급금|보험금|지급금)/,
    terms: '만기환급금, 만기보험금, 만기축하금, 순수보장형',
    cues: `만기/끝나- + ${GET_BACK}/${PAID_IN}/받는 돈, maturity, mature, back + the end/expire
      안 걸리-/안 아프-/사고 없이/무사고/아무 일 없- + 돌려/환급, 소멸성`,
    phrases: '만기환급금, 보험기간이 끝, 순수보장형',
  },
  {
    name: 'insolvency',
    heading: /예금보험|예금자보호|파산/,
    terms: '예금자보호, 예금보험, 파산',
    cues: `망하-, 부도, 도산, 문 닫-, 문을 닫-, 보험사/회사 + 없어지-/폐업
      bankrupt, insolven, goes under, go under, out of business, goes bust, deposit + protect/insurance
      ${INSURER} + 잘못되-/넘어가-/사라지-`,
    keywords: '부실, 매각, 합병, 인수되-, 청산, 영업정지, 없어지-, 안전, 떼이-, collapse, fails',
    phrases: '예금자보호법, 지급을 보장, 파산, 1인당',
  },
  {
    name: 'disputes',
    heading: /분쟁의?조정/,
    terms: '분쟁조정, 분쟁, 금융감독원',
    cues: `민원, 금감원, 이의, 억울, 항의, 불만, 따지- + 어디, 보험사/회사 + 다투-/다툼/싸우-/갈등, 안 주-/거절/거부 + 어디/어떡
      dispute, complain, appeal, ombudsman, disagree, claim + denied/rejected/refused
      보험금/돈/지급 + 안 주-/거절/거부 + 신고/도움/구제/방법/하면
      못 준다/안 준다/못 주겠/거절당/삭감 + 어디/어떻게/어떡/따지-, refuse/deny/denied/reject + pay/claim
      불복, 재심사`,
    hints: '신고',
    keywords:
      '부당, 납득, 승복, 하소연, 중재, 소비자원, 구제, 버티-, 우기-, 갑질, unfair, escalate',
    phrases: '금융감독원장에게 조정을 신청, 분쟁이 있는 경우',
  },
  {
    name: 'court',
    heading: /관할법원/,
    terms: '관할법원, 관할',
    cues: '소송/재판/고소 + 어디/어느/법원/보험사/회사, 어느 법원, which court, jurisdiction, sue/lawsuit + insurer/company/where',
    phrases: '주소지를 관할하는 법원',
  },
  {
    name: 'interpretation',
    heading: /약관의?해석/,
    terms: '약관의 해석, 약관 해석',
    cues: '애매, 모호, 불분명, 불명확, 해석, ambiguous, unclear, interpret',
    keywords: '읽히-, 중의적, 두 가지로, 누구 편, 유리, 불리, 문구, 헷갈리-, vague, wording',
    phrases: '명백하지 않은 경우, 유리하게 해석',
  },
  {
    name: 'sales material',
    heading: /안내(자료|장)/,
    terms: '보험안내자료, 안내자료',
    cues: '광고/팸플릿/팜플렛/안내장/전단/설명서/브로셔 + 다르-/차이/틀리-, brochure, leaflet, advertis + differ',
    phrases: '약관의 내용과 다른 경우, 유리한 내용으로',
  },
  {
    name: "the insurer's liability",
    heading: /회사의손해배상/,
    terms: '회사의 손해배상책임',
    cues: '설계사/직원/대리점 + 잘못/실수/횡령/손해/책임, agent/employee + mistake/fault/negligen',
    keywords: '설계사, 모집인, 먹튀, 들고 튀-, 가로채-, 잠적, 떼먹-, 유용, embezzl',
    phrases: '책임있는 사유로, 손해배상의 책임',
  },
  {
    name: 'personal data',
    heading: /개인정보|계약내용의교환/,
    terms: '개인정보, 신용정보',
    cues: '내 정보, 제 정보, 정보 + 제공/넘기-/공유/유출, privacy, personal + data/information',
    keywords: '마케팅, 스팸, 광고 전화, 수집, 조회, 제3자',
    phrases: '동의없이 수집, 개인정보, 제공',
  },
  {
    name: 'governing law',
    heading: /준거법/,
    terms: '준거법',
    cues: '어느 나라/어떤/무슨 + 법, 약관에 없는/약관에 안 나-, governing law, which law, what law',
    phrases: '대한민국 법',
  },
  {
    name: 'change of address',
    heading: /주소변경/,
    terms: '주소변경',
    cues: `주소/연락처/전화번호/번호 + 바뀌-/바꾸-/변경, 이사 + 가-/하-/했/알리-
      change/new + address/phone number, move/moving + house/home/tell/notify
      폰 번호/핸드폰 번호/이메일 + 바뀌-/바꾸-`,
    phrases: '주소 또는 연락처가 변경, 지체없이',
  },
  {
    name: 'premium at renewal',
    heading: /갱신/,
    terms: '갱신보험료, 갱신계약의 보험료',
    cues: `갱신 + ${PREMIUM}/오르-/인상/폭탄, renew/renewal + premium/price/cost`,
    phrases: '갱신일 현재, 보험요율, 인상, 오를 수, 나이, 위험률',
    consequences: '인상, 오를 수, 변동될 수, 변경될 수',
  },
  {
    name: 'selling or replacing the insured property',
    heading: /양도|자동차의?(교체|대체)/,
    terms: '자동차의 양도, 자동차의 교체, 목적을 양도, 목적의 양도',
    cues: `차/자동차/집/건물/가게 + 팔-/매매/매도/넘기-, 새 차/차를/차 + 뽑-/바꾸-/바뀌-/샀/사면, 차량 변경, 차량 대체
      sell/sold/replace/new + car/vehicle/house`,
    phrases: '양도, 교체, 승계',
  },
].map(defineTopic);
