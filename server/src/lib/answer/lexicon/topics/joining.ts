import { defineTopic, type Topic } from '../notation';
import {
  CHANGE,
  INSURER,
  JUST_JOINED,
  MEDICAL_HISTORY,
  MUST_TELL,
  PAID_IN,
  TELL,
} from '../wordings';

/** Taking out a contract, backing out of it, and what the insurer must be told. */
export const JOINING_TOPICS: Topic[] = [
  {
    name: 'formation',
    heading: /계약의성립/,
    terms: '계약의 성립, 계약 성립, 승낙',
    cues: `가입/청약/인수 + 거절/거부/승인, 심사 + 며칠/얼마나/결과/떨어지-/통과, 언제 + 성립
      application + accept/reject/approve/decline, underwriting`,
    phrases: '승낙 또는 거절, 30일 이내, 승낙된 것으로, 청약과 회사의 승낙',
  },
  {
    name: 'cooling-off',
    heading: /청약의?철회/,
    terms: '청약 철회, 청약의 철회, 청약을 철회, 철회',
    cues: `무르-, 물리고 싶, 물릴 수, 변심, 마음/맘/생각 + 바뀌-/변하-/달라지-, 없던 일로, 없던 걸로
      가입/계약/청약/신청 + 취소/후회/환불/되돌리-, 잘못 가입, 괜히 + 가입/들었, 충동적, 쿨링오프
      ${JUST_JOINED} + 취소/환불/그만두-/관두-/돌려받-
      cooling off, cool off, free look, change/changed + mind, withdraw + application/offer
      cancel + just/full refund/after signing/after buying/after purchase/yesterday/days, back out
      cancel/refund + within/weeks, 보험 + 취소/무르-
      없었던 일로, 없었던 걸로, 홧김, 충동 가입, 얼떨결, 마음에 안 들-/맘에 안 들- + 가입/들었/보험, 도로 + 물리-/취소`,
    hints: '취소, 환불, cancel, refund',
    keywords: `도로, 억지로, 등 떠밀리-, 부탁, 성급, 섣불리, 덜컥, 막상, 사흘, 나흘, 이틀, 갓 가입, 안 할래, 안 하고 싶
      빠지고 싶, 발 빼-, 없애-, 백지화, regret, undo, by mistake, just signed
      just bought`,
    phrases: '15일 이내, 철회할 수 있, 30일, 3영업일, 보험증권을 받은 날',
  },
  {
    name: 'mis-selling',
    heading: /약관의?교부|설명의무/,
    terms: '설명의무, 약관 교부, 품질보증, 자필서명, 불완전판매',
    cues: `약관/청약서/부본/설명/설명서 + 못 받/안 주-/안 받/받지 못/받은 적/못 듣/못 들/안 하-/듣지 못/없이/제대로
      서명/사인/싸인 + 안 하-/대신/한 적/없이/않, 설계사 + 설명/속이-/속아/거짓말/다르-
      never/not/didnt + explain/explained/signed/sign, mis sold, missold, misled
      never/not/didnt + receive/got/given + terms/policy document/copy
      설명 + 하나도/대충/다르-, 도장만, 속아서, 들은 거랑/말한 거랑/말이랑 + 다르-
      책자/안내문/계약서/증권 + 못 받/안 오-/안 주-/받은 게/받은 적, 적금/저축 + 줄 알-/이라고 해서/이라더니
      agent/salesperson + lied/didnt tell/never told`,
    keywords: `상담원, 안내, 들은 적, 말 안 해 주-, 몰랐, 몰라, 낚이-, 당하-, 자필, 해피콜, 녹취, 과장
      misinformed, promised, told me`,
    phrases: '3개월 이내, 계약을 취소할 수, 중요한 내용을 설명하지, 자필서명, 전달하지',
  },
  {
    name: 'void contract',
    heading: /(계약|특약|약관)의?무효/,
    terms: '계약의 무효, 무효',
    cues: `동의/허락 + 없이/안 받/받지 않/필요/받아야, 몰래 + 가입/들-/보험, 앞으로 + 들어 놓-/들어 놔/들어도, 모르게 + 가입/들-, 15세 미만
      미성년/초등학생/어린 + 사망보험/사망 보장, 심신상실자, 심신박약
      유산/사산/아기를 잃-/아이를 잃- + ${PAID_IN}/보험은/계약은
      void, invalid, without + consent/knowing/permission`,
    keywords: '허락, 몰래, 모르게, 나도 모르-, 미성년, 중학생, 지적장애, 타인, minor, secretly',
    phrases: '무효로 하, 이미 납입한 보험료를 돌려, 서면에 의한 동의, 15세 미만',
  },
  {
    name: 'duty to disclose',
    heading: /계약전알릴의무$|고지의무$/,
    terms: '계약 전 알릴 의무, 고지의무, 알릴 의무',
    cues: `${MEDICAL_HISTORY}/과거/예전/검진/병/약 + ${TELL}/적어야
      가입할 때/가입 전/가입 시/들 때 + ${TELL}, 설계사 + 말로/구두/말했/얘기했
      disclose, disclosure, declare, tell/mention + history/condition/illness
      어디까지/몇 년 전 + 알려야/말해야/적어야/고지, 청약서/질문지/문진표 + 적-/쓰-/체크, medical history`,
    keywords: `재검, 소견, 투약, 가족력, 흡연, 담배, 전력, 이력, 기록, 써야, 적어야, 기재, 문진, 털어놓-, 솔직
      smoker, questionnaire`,
    phrases: '사실대로 알려야, 청약서에서 질문한, 알고 있는 사실',
  },
  {
    name: 'non-disclosure',
    heading: /(알릴|고지)의무위반/,
    terms: '알릴 의무 위반, 고지의무 위반, 고지 위반, 미고지',
    cues: `숨기-, 감추-, 말 안 하-, 말을 안 하-, 얘기 안 하-, 안 알리-, 알리지 않, 알리지 못, 말하지 않, 말 못 하-
      고지 + 안 하-/않/누락/빠뜨리-/깜빡/빼먹, 병력/지병/질문 + 빠뜨리-/깜빡/빼먹/속이-/거짓/누락, 사실과 다르-
      hide, hid, hiding, conceal, lie/lied/lying + application/health/history/smoking, non disclosure
      forgot/forget/fail/didnt/not/dont + disclose/mention/tell/declare/report, misrepresent
      거짓말 + 가입/들었/청약/건강, 안 적-/안 쓰-/체크 안 + 가입/청약서/병
      ${MEDICAL_HISTORY} + 안 적-/안 쓰-/깜빡/빼고/빼먹/들키-/들통/잘리-/모르고, 아니오/아니요/없다고 + 체크/적-/쓰-, 구라, 뻥치-`,
    hints: '들키-, 걸리면 잘리-',
    keywords: `속이-, 들통, 발각, 탄로, 적발, 안 적-, 안 쓰-, 안 밝히-, 쉬쉬, 불이익, 강제 해지, 담배, find out
      found out, omit`,
    phrases:
      '해지하거나 보장을 제한, 해지할 수 있, 사실과 다르게, 고의 또는 중대한 과실, 2년이 지났',
  },
  {
    name: 'change of risk',
    heading: /계약후알릴의무|통지의무/,
    terms: '계약 후 알릴 의무, 통지의무, 위험 변경',
    cues: `직업/직장/직무/하는 일/업종/부서/용도/사무직/현장직/생산직/영업용 + ${CHANGE}/옮기-, 이직, 전직, 취직, 취업
      오토바이/바이크/킥보드/배달/운전 + 시작/타게/하게 되-/${MUST_TELL}, ${INSURER} + ${MUST_TELL}
      change/new/switch + job/occupation/career, start + riding/driving
      퇴사, 퇴직 + 알리-/말하-, 창업, 택배/대리/공장/현장/노가다/알바/장사 + 시작/나가게/다니게, 집/가게/건물 + 비우-/비워, 공실
      리모델링, 증축, 개축, 구조 변경, 튜닝, 개조, renovat, vacant, unoccupied`,
    hints: `${MUST_TELL}, notify, inform, have to tell, need to tell`,
    keywords: '직종, 현장, 공사장, 위험한 일, 전업, 투잡, 부업, 은퇴, 복직, 입대, 급수, occupation',
    phrases: '직업 또는 직무, 지체없이 회사에 알려야, 변경이 발생, 위험이 증가, 계속적으로 사용',
  },
  {
    name: 'fraud',
    heading: /사기에의한/,
    terms: '사기에 의한 계약, 대리진단',
    cues: `진단서/서류 + 위조/변조/조작, 사기 + 가입/계약, 대신 + 검진/건강검사, 속이- + 가입
      fraud, forge, fake`,
    phrases: '사기에 의하여, 5년 이내, 취소할 수 있',
  },
  {
    name: 'start of cover',
    heading: /보장의?개시|책임의?(시기|개시)/,
    terms: '보장개시, 책임개시, 제1회 보험료, 초회보험료',
    cues: `언제부터/바로/즉시/당일/첫날/오늘부터/몇 시부터 + 보장/효력/적용/보상/혜택, 보장/효력 + 시작, 첫 보험료
      첫 달 보험료, cover/policy/insurance + start/begin/effective/take effect/kick in, first premium
      결제/입금/돈 내- + 바로/즉시/하자마자 + 보장/사고/효력, 승인/승낙/증권 + 전에 + 사고/다치-
      when + cover + start/begin`,
    keywords: '개시, 발효, 효력, 유효, 그날, 첫 회, 스타트, day one, straight away',
    phrases: '제1회 보험료를 받은 때부터, 보장개시일, 보장을 합니다',
  },
  {
    name: 'insurance age',
    heading: /보험나이|(나이|연령)의?(계산|착오)/,
    terms: '보험나이, 보험연령, 상령일',
    cues: `나이/연령 + 계산/기준/따지-/세나/잘못/틀리-/다르-/착오/정정, 만 나이, 생년월일/생일/성별 + 잘못/틀리-/다르-
      insurance age, age + calculate/count/wrong/determine/incorrect/misstate, date of birth
      나이/살 + 세요/세는/먹-/올라가-/많게/많이 나오-/더 많
      주민번호/주민등록/호적 + 나이/생일 + 다르-/틀리-/잘못, wrong + birthday/birth date`,
    hints: '생일, birthday',
    keywords: '만으로, 한 살, 빠른 년생, 음력, 양력, 호적, 나이',
    phrases: '6개월 미만의 끝수, 실제 만 나이, 정정된 나이',
  },
  {
    name: 'entry age',
    heading: /가입(나이|연령|자격|대상)|피보험자의?(범위|자격)/,
    terms: '가입나이, 가입연령, 가입자격',
    cues: '몇 살/몇 세/나이 제한 + 가입/들 수, age limit, entry age, how old, eligible + age',
    keywords: '고령, 연세, 노인, 칠순, 팔순, 나이 많-, too old',
    phrases: '가입나이, 가입할 수 있, 세까지, 생후',
  },
  {
    name: 'who is insured',
    heading: /피보험자의?(범위|자격)|보험의?목적의?범위/,
    terms: '피보험자의 범위, 피보험자 범위',
    cues: `가족도/배우자도/아내도/남편도/와이프도/자녀도/아이도/부모님도/동반자도/일행도/같이 가는 + 보장/보상/적용/되-/포함, 누구까지
      who + covered/insured, spouse/wife/husband/family + also covered/included/covered too
      같이 사는/따로 사는/동거/사실혼 + 보장/보상/되-/포함`,
    phrases: '피보험자는, 배우자, 동거 친족, 미혼 자녀',
  },
  {
    name: 'unborn child',
    heading: /태아|출생(전|통지)|복수출생|유산또는사산/,
    terms: '태아 가입, 출생 통지, 복수 출생, 태아 등재',
    cues: `태어나-/출생/낳- + 알리-/통지/등록/등재/이름/올리-/신고/전에/언제부터, 뱃속, 임신 중 + 가입, 쌍둥이, 다태아
      unborn, before birth, twin, fetus`,
    keywords: '태어나-, 예정일, 출생, 출산 후, 임신 주, 주수, 태명, due date, born',
    phrases: '태아, 출생시, 출생한 경우, 복수로 출생, 피보험자로',
  },
  {
    name: 'conditional acceptance',
    heading: /부담보|특별조건|보장제한부|면책조건/,
    terms: '부담보, 특별조건부, 보장제한부, 조건부 인수',
    cues: '특정 부위/특정 질병 + 제외/빼-, 조건부 + 가입, exclusion rider',
    phrases: '특정부위, 특정질병, 면책기간, 5년, 보험금을 지급하지 않는 기간',
  },
  {
    name: 'contract for another',
    heading: /타인을위한/,
    terms: '타인을 위한 계약',
    cues: '대신 가입, 대신 들어, 다른 사람 + 위해/명의, on behalf + buy, buy + for someone',
    phrases: '타인의 위임, 타인을 위한 계약',
  },
  {
    name: 'switching to standard underwriting',
    heading: /간편(심사|고지|가입)|계약의?무효/,
    terms: '일반심사보험, 일반가입형, 일반심사형, 일반고지형',
    cues: `간편/유병자 + 일반/표준/건강하-/건강해지-/갈아타-/바꾸-/비싸-, simplified + standard/switch`,
    phrases: '3개월, 일반심사, 무효로',
  },
].map(defineTopic);
