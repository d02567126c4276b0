import { defineTopic, type Topic } from '../notation';

/** Making a claim and being paid. */
export const CLAIM_TOPICS: Topic[] = [
  {
    name: 'claim documents',
    heading: /보험금(등)?의?청구(시|절차|$)|구비서류|청구(서류|방법)|^청구$|claim/,
    terms: '구비서류, 청구서류, 사고증명서',
    cues: `청구서 양식, 서류, 준비물, 증빙, 청구/신청/받으려면/타려면 + 어떻게/방법/절차/뭐/뭘/무엇/필요/준비/제출/챙기-/내야
      document, paperwork, how + claim, file/submit/make + claim
      뭐/뭘/뭐뭐/무엇/어떤 거 + 떼-/내야/제출/챙기-/보내-/받아 오-/가져가-/준비, what + submit/send/need to provide`,
    hints: `영수증, receipt
      진단서, 증명서, 확인서, 신고서, certificate, police report`,
    keywords: '들고 가-, 가져가-, 챙기-, 떼-, 뭐뭐, 준비, 구비, 첨부, 원본, 사본, 팩스, 양식, 접수',
    phrases: '서류를 제출하고, 청구서, 사고증명서, 신분증',
  },
  {
    name: 'time to pay',
    heading: /보험금(등)?의?지급(등의)?(절차|기일|시기)|^보험금의지급$/,
    terms: '지급절차',
    cues: `청구/접수/신청/서류/입금 + 며칠/몇 일/얼마 만에/얼마나 걸리-/언제 나오-/언제 들어오-/언제 받/언제 주-/입금/언제쯤
      보험금/돈 + 며칠 만에/며칠 안에/며칠 걸리-/며칠이나 걸리-/얼마나 걸리-/언제 들어오-/언제쯤/입금/지급 기한
      지급기일, 가지급, 조사/심사 + 먼저/일부/길어지-
      how long/how soon/how fast/how quickly/how many days/when will i/when do i + paid/payout/pay out/pay a claim/pay the claim/get the money/process
      언제 + 들어오-/입금/꽂히-
      돈/보험금 + 언제 + 와요/오나/줘요/주나, 심사 중, 아직 + 안 들어오-/입금
      신청/청구/접수 + 기다려야
      보험금 + 소식이 없-/깜깜`,

    keywords:
      '기다리-, 소요, 송금, 들어오-, 처리, 신청하고, 청구하고, 접수하고, 감감무소식, 며칠, turnaround',
    hints: '보험금 + 언제 지급/언제 주-/언제 받-/언제 나오-, when + claim + paid',
    phrases: '3영업일, 서류를 접수한 날부터, 10영업일, 일 이내에 지급',
  },
  {
    name: 'urgent payment',
    heading: /신속지급/,
    terms: '신속지급',
    cues: '급하-/빨리/당장 + 받-/보험금/나오-, urgent + pay/money',
    phrases: '영업일 이내, 가지급',
  },
  {
    name: 'interest on late payment',
    heading: /적립이율|지급절차|지연이자/,
    terms: '지연이자, 가산이율, 적립이율',
    cues: `늦-/지연/밀리- + 이자, 보험금/지급 + 늦게 주-/늦어지-, interest + late/delay
      질질, 끌-/미루-/늦장 + 이자`,
    phrases: '지급기일의 다음 날부터, 이자, 가산이율, 보험계약대출이율',
  },
  {
    name: 'time limit on claims',
    heading: /소멸시효/,
    terms: '소멸시효, 시효, 청구기한, 청구기간',
    cues: `청구/신청 + 언제까지/기한/몇 년/년 전/년 지나-/년이 지나-/년 넘/오래/뒤늦/늦게 하-/깜빡/잊-/지금이라도/이제라도/작년/예전/까먹
      년 전/년 됐/년 지나-/년 넘/년이나/재작년/한참 + 지금/아직/이제, 늦게 청구, deadline/time limit/too late/years ago/how long do i have/expire + claim
      limitation period, statute of limitations
      년 + 지났는데/됐는데/넘었는데 + 청구/신청/받을 수
      년 전/년 지난 + 사고/영수증/수술한/입원한/병원비/진료비, 묵은/옛날/오래된 + 영수증/병원비`,
    keywords: '이제 알-, 뒤늦게, 몰랐, 잊고, 소급, 유효기간, 늦었, 한참, 지난 일, backdate',
    phrases: '3년간 행사하지, 2년간 행사하지, 소멸시효가 완성',
  },
  {
    name: 'notice of loss',
    heading: /(사유|손해|사고)의?(등)?의?(발생)?[의과]?통지/,
    terms: '사고 통지, 발생 통지, 손해의 통지',
    cues: '사고 + 알리-/연락/접수/통보/신고해야, report/notify + accident/loss/incident',
    phrases: '지체없이, 회사에 알려야',
  },
  {
    name: 'lump sum or instalments',
    heading: /받는방법|지급방법의?(변경|선택)/,
    terms: '받는 방법의 변경, 분할지급',
    cues: `나누-/분할/일시금/한꺼번에/한 번에/일시불/목돈으로 + 받-/수령/지급, lump sum, instalment, installment
      쪼개-/다달이/매달 조금씩/목돈 말고/몰아서 + 받-/타-/수령`,
    phrases: '나누어 지급받거나, 일시에 지급',
  },
  {
    name: 'claim by proxy',
    heading: /대리청구/,
    terms: '지정대리청구, 대리청구, 대리인',
    cues: `대신 + 청구/신청/받-/타-, 의식 + 없-/불명/잃-, 직접 + 청구 + 못/없-/어렵/어려
      on my behalf, proxy, someone else/family/for me + claim, unconscious
      제가/자식이/아들이/딸이/가족이/보호자가/배우자가 + 청구해도/청구할 수/신청해도, 거동/정신이 없-/정신없- + 청구`,
    keywords: '위임, 후견, 혼수, 보호자, 대신, power of attorney, guardian',
    phrases: '직접 청구할 수 없는, 지정대리청구인, 배우자, 3촌 이내',
  },
  {
    name: 'other insurance',
    heading: /다수보험|보험금의?분담|비례(보상|분담)|연대책임|중복/,
    terms: '다수보험, 비례보상, 비례분담, 중복보험, 중복가입, 중복보상',
    cues: `다른 보험, 다른 회사 + 보험/가입, 타사, 보험/실비/실손 + 두 개/2개/여러 개/두 군데/여러 군데/두 곳/양쪽, 이중으로
      other/another/two/multiple + insurance/policy/policies/insurer, double + cover/insurance
      보험/실비/실손 + 따로 있-/또 있-/이미 있-/하나 더/둘 다 받-/겹치-`,
    hints: '중복',
    keywords: '겹치-, 이중, 각각, 양쪽, 회사 단체, 단체보험, 또 들-, overlap',
    phrases: '다른 계약, 비례, 보상책임액, 합계액',
  },
  {
    name: 'second opinion',
    heading: /지급에관한세부규정/,
    terms: '제3자의 의견, 의료자문',
    cues: '의견/판정/판단 + 다르-/갈리-/합의, 제3의 + 의사/병원, second opinion, independent doctor',
    keywords: '자문, 주치의, 보험사 의사, 소견이 다르-, 이견, 재감정',
    phrases: '합의하지 못할 때, 제3자의 의견, 종합병원 소속 전문의',
  },
  {
    name: 'subrogation',
    heading: /대위권/,
    terms: '대위권, 구상권, 대위',
    cues: '가해자/상대방 + 보험사가/회사가 + 청구/받아내-, subrogat, recourse',
    phrases: '권리를 가집니다, 손해배상청구권, 취득',
  },
  {
    name: 'limiting the loss',
    heading: /손해방지/,
    terms: '손해방지',
    cues: '손해/피해 + 줄이-/막-/커지-, mitigat, prevent + loss/damage',
    phrases: '손해의 방지 또는 경감',
  },
  {
    name: 'settling with the victim',
    heading: /합의절충|회사의해결/,
    terms: '합의 대행, 직접청구',
    cues: '보험사가/회사가 + 합의/소송 + 대신/해 주-, 피해자가 + 직접 + 청구, negotiate',
    phrases: '대행할 수, 직접 청구',
  },
  {
    name: 'valuing a loss',
    heading: /손해액의?조사|잔존물/,
    terms: '보험가액, 잔존물, 감가상각',
    cues: '중고/시세/새 것/산 가격/구입가 + 보상/기준, 되찾-, 다시 찾-, depreciat, replacement value, recovered item',
    phrases: '보험가액, 손해가 생긴 때와 곳, 수선비, 잔존물',
  },
  {
    name: 'currency',
    heading: /환율|통화/,
    terms: '환율',
    cues: '달러/외화/현지 돈/엔화/유로 + 계산/환산/원화/받-, exchange rate, currency',
    phrases: '환율, 원화, 전신환',
  },
  {
    name: 'claim investigation',
    heading: /지급(등의)?절차/,
    terms: '서면조사, 조사요청',
    cues: `병원 기록/진료 기록/의무 기록/조사/열람 + 동의/거부/사인, 손해사정, 현장 조사, 조사 나오-
      medical records, investigat + claim, loss adjuster`,
    phrases: '조사요청에 동의, 동의하지 않을 경우',
  },
].map(defineTopic);
