import { defineTopic, type Topic } from '../notation';
import { PREMIUM } from '../wordings';

/** Paying, falling behind, and the money held in a contract. */
export const PREMIUM_TOPICS: Topic[] = [
  {
    name: 'paying premiums',
    heading: /제2회이후|보험료의?납입(방법|주기|기간)?$|자동(납입|이체)/,
    terms: '납입기일, 납입주기, 납입방법, 자동이체',
    cues: `보험료 + 언제까지 내-/어떻게 내-/카드/이체/계좌/영수증, 연납
      premium + due/how to pay/credit card/annually, direct debit, payment method
      보험료 + 언제 내-/며칠에/몇 일에/날짜/납부일, 이체일, 결제일, 출금일, 몇 년/언제까지 + 내야/부어야/납입해야
      보험료 + 나누-/할부`,
    keywords: '납부, 수금, 지로, 무통장, 가상계좌, 연납, 분납, 할부, 결제',
    phrases: '납입기일까지 납입, 영수증, 자동납입, 납입주기, 에 납입합니다',
  },
  {
    name: 'late payment',
    heading: /납입최고|납입이?연체되/,
    terms: '납입최고, 연체, 미납, 독촉, 실효',
    cues: `${PREMIUM}/돈/이번 달/한 달/두 달/몇 달/개월 + 밀리-/못 내-/안 냈/안 낸/안 내고
      ${PREMIUM} + 늦-/깜빡/놓치-/거르-/빼먹/못 하-, 잔고, 잔액 부족
      이체/통장 + 안 되-/실패/안 빠지-/안 나가-/부족, 유예기간, 못 내면, 안 내면, 밀리면
      miss/late/skip/stop/forget/forgot/behind/dont/cant/fail + payment/premium/paying/pay, grace period
      overdue, unpaid, lapse, arrears
      카드/보험료/돈 + 안 빠져나가-/안 나갔/못 빠지-/결제 실패/한도 초과/정지, 체납, 보험 + 살아 있/끊기-/정지되-
      못 넣-, 못 붓-, 못 부었, 통장/계좌 + 돈이 없-/돈 없-/비어/빵꾸/펑크, 결제/출금/인출 + 안 되-/실패/거절/막히-
      보험 + 날아가-/잘리-/깨지-/효력 없-, payment/card + bounce/declined/failed`,
    hints: '못 내-',
    keywords: `건너뛰-, 거르-, 모자라-, 잔액, 통장, 미루-, 늦게, 못 채우-, 펑크, 빵꾸, 끊기-, 안 빠지-, 이번 달
      지난달, 유예, 봐주-, insufficient`,
    phrases: '14일, 납입최고, 연체 중인, 끝나는 날의 다음 날, 해지',
  },
  {
    name: 'reinstatement',
    heading: /(?<!특별)부활/,
    terms: '부활, 효력회복',
    cues: `살리-, 되살리-, 복구 + 보험/계약, 복원, 해지/실효/끊기-/끊어지-/짤리-/잘리- + 다시/되돌리-/회복
      reinstate, revive, reactivate, restore + policy/cover/contract, lapsed + back/again
      해지/실효/끊기- + 이어 가-/이을/살아나-
      밀린 + 다 내-/한꺼번에/내면/갚-, 죽은 보험, 날아간 보험, 보험/계약 + 원래대로/다시 쓰-/다시 시작`,
    keywords: `방치, 상실, 재개, 유효하게, 소생, 회생, 정상화, 원상, 중단된, 멈춘, 끊긴, 깨진, 밀린, 도로, resume
      restart`,
    phrases: '3년 이내, 부활 효력회복 을 청약, 해지된 날부터, 연체된 보험료',
  },
  {
    name: 'seized contract',
    heading: /강제집행|특별부활/,
    terms: '강제집행, 특별부활, 체납처분, 담보권',
    cues: `압류, 차압, 채권자, 세금 + 체납/밀리-, 빚 + 해지/넘어가-, seize, seizure + debt, creditor, garnish
      빚쟁이, 신용불량, 개인회생, 빚/사채 + 가져가-/뺏-/빼앗-`,
    phrases: '강제집행, 체납처분, 특별부활, 보험수익자에게 통지',
  },
  {
    name: 'automatic premium loan',
    heading: /자동대출/,
    terms: '자동대출납입, 자동대출',
    cues: `대출/환급금/적립금/쌓인 돈 + 보험료 + 자동/대신/내-/충당/메우-
      automatic premium loan, loan + pay premium/pay the premium/automatic`,
    phrases: '자동대출납입을 신청, 자동으로 납입, 1년을 한도',
  },
  {
    name: 'premium waiver',
    heading: /납입면제|납입을면제/,
    terms: '납입면제, 납입을 면제, 보험료 면제',
    cues: `보험료/납입/보험비 + 면제, 안 내도, 내지 않아도, 그만 내도
      걸리-/진단/장해/장애/아프-/다치- + 계속 내-/계속 부어/계속 납입/계속 납부/보험료 내야/보험료를 내야
      waive, waiver, keep paying/still pay/still have to pay + diagnosed/disabled/sick/cancer
      ${PREMIUM} + 계속 내-/대신 내 주-/안 내도`,
    phrases: '납입을 면제, 차회 이후, 면제하여 드립니다, 면제합니다',
  },
  {
    name: 'payment holiday',
    heading: /납입(일시중지|유예|중지|종료)/,
    terms: '납입 일시중지, 납입유예, 납입중지, 납입종료',
    cues: `${PREMIUM}/내는 + 쉬-/멈추-/미루-/중단/잠깐/잠시/당분간
      잠깐/잠시/당분간/몇 달만/한동안 + 안 내-/못 내-/쉬-
      pause/suspend/defer/break + premium/payment/paying, payment holiday, premium holiday
      쉬었다, 쉬어 가-, 휴직/실직/백수 + 보험료/납입`,
    hints: '형편, 사정이 어려, 사정이 안 좋, cant afford',
    keywords:
      '일시 정지, 홀딩, 보류, 스톱, 휴가, 쉬-, 빠듯, 쪼들리-, 힘들-, 수입이 없-, freeze, hardship',
    phrases: '일시중지, 납입유예, 신청할 수 있',
  },
  {
    name: 'paying ahead',
    heading: /선납/,
    terms: '선납',
    cues: `보험료 + 미리/한꺼번에/몰아서/앞당기-, 미리 내-, prepay, pay + in advance/ahead/upfront
      달 치/개월 치/년 치 + 미리/한꺼번에/한 번에/먼저`,
    phrases: '선납, 개월분, 할인, 선납할 때, 개월분 이하',
  },
  {
    name: 'top-up',
    heading: /추가납입/,
    terms: '추가납입, 추가보험료',
    cues: `더 넣-, 더 납입, 더 붓-, 추가로 + 넣-/납입/입금, 여윳돈, 여유 자금
      top up, extra/additional + premium/payment/contribution/money
      더 내- + 싶/도 되-/수 있`,
    keywords: '증액, 성과급, 상여금, 목돈, 불리-, 얹-, 넣-',
    phrases: '추가로 납입, 납입한도, 200, 기본보험료 이외',
  },
  {
    name: 'adjusting the premium',
    heading: /보험료의?(변경|정산)/,
    terms: '보험료 정산, 보험료 변경',
    cues: `${PREMIUM} + 차액/정산/달라지-, premium + adjust/difference`,
    phrases: '정산, 차액, 보험료가 변경',
  },
  {
    name: 'discount',
    heading: /할인/,
    terms: '보험료 할인, 보험료의 할인, 보험료를 할인, 할인율, 할인금액',
    cues: '할인, 깎아, 깍아, 싸게 + 해/되-, 싸지-, 우대, discount',
    phrases: '할인하여, 할인, 영업보험료',
  },
  {
    name: 'policy loan',
    heading: /(계약|약관)대출/,
    terms: '보험계약대출, 약관대출',
    cues: '대출, 돈/급전/담보 + 빌리-/땡기-/당기-/융통, 급전, loan, borrow + money/against',
    hints: `급하게 + 돈, 돈이 필요
      빌리-`,
    keywords: '마이너스, 마통, 꾸-, 융자, 갚-, 상환, 빌린, 가불, 돈이 급하-, repay',
    phrases: '환급금 범위 내, 대출을 받을 수, 상환할 수, 제한될 수',
  },
  {
    name: 'partial withdrawal',
    heading: /인출/,
    terms: '중도인출, 인출',
    cues: `돈/일부/적립금/중간에/조금 + 빼 쓰-/빼서/뺄 수/빼도/꺼내-/찾아 쓰-/찾을 수/출금
      withdraw/take out + money/part/some/cash/fund, withdrawal
      일부만/일부/목돈 + 찾-/빼-`,
    hints: '급하게 + 돈, 돈이 필요',
    keywords: `빼-, 꺼내-, 뽑아 쓰-, 헐어, 쌓인, 모인, 적립된, 안 깨고, 해지 안 하고, cash out, some cash
      dip into`,
    phrases: '인출할 수 있, 회에 한하여, 환급금의 50, 인출금액',
  },
  {
    name: 'interest rate',
    heading: /이율의?(적용|공시)|공시이율/,
    terms: '공시이율, 최저보증이율, 적용이율, 예정이율',
    cues: `금리, 이율, 이자율, 수익률, 최저보증, interest rate, crediting rate, guaranteed + rate/interest
      이자 + 몇/얼마나/붙-/어떻게, interest + earn/how much`,
    hints: '이자',
    keywords: '복리, 단리, 수익, 불어나-, 굴리-, 변동, 고정, yield, return',
    phrases: '공시이율, 최저보증이율, 연복리, 매월 1일',
  },
  {
    name: 'dividends',
    heading: /배당금/,
    terms: '배당금, 계약자 배당',
    cues: '배당, 이익 + 나누-/분배, dividend, profit sharing',
    phrases: '배당금을 지급, 무배당',
  },
  {
    name: 'charges',
    heading: /사업비|월대체|수수료/,
    terms: '사업비, 계약체결비용, 계약관리비용, 월대체보험료',
    cues: '떼 가-, 떼어 가-, 얼마나 떼-, management fee, expense charge',
    hints: '수수료, fee',
    phrases: '계약체결비용, 계약관리비용, 차감, 수수료',
  },
  {
    name: 'tax',
    heading: /세제|과세|세액공제|소득공제|소득세/,
    terms: '세액공제, 소득공제, 비과세, 소득세, 보험차익, 세제혜택',
    cues: '연말정산, 세금, 절세, 과세, tax',
    phrases: '세액공제, 소득세, 비과세, 세법',
  },
  {
    name: 'tax relief for disabled people',
    heading: /장애인전용/,
    terms: '장애인전용',
    cues: `장애인/장애 + 세액공제/연말정산/세금/전환, disab + tax
      전환 취소`,
    phrases: '세액공제, 전환하여 드립니다, 모두 만족',
  },
  {
    name: 'annuity',
    heading: /연금(의?지급|개시)|보험금의지급사유|지급기준표/,
    terms: '연금개시, 연금지급, 연금수령, 종신연금, 확정연금, 상속연금, 보증지급',
    cues: `연금 + 언제/몇 살/몇 세/받-/나오-/타-/방식/형태/평생
      annuity/pension + start/receive/paid/payout/begin/option
      몇 살부터/몇 세부터/언제부터 + 타-/수령, 연금 + 얼마/계산
      연금/적립금 + 바닥나-/소진/끊기-/다 떨어지-`,
    hints: '연금, 노후, annuity, pension, retire',
    phrases: '연금개시, 연금지급, 살아있을 때, 보증지급기간, 연금액',
  },
  {
    name: 'conversion',
    heading: /(?<!장애인전용보험으로의)전환$/,
    terms: '연금전환, 계약전환, 연금으로 전환, 연금계약으로 전환',
    cues: '전환, 연금으로/연금처럼/노후/생활비로 + 바꾸-/돌리-/받-/타-, 갈아타-, convert, conversion',
    phrases: '전환할 수, 전환을 신청, 전환일',
  },
].map(defineTopic);
