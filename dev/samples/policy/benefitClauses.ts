import type { SpecificCoverage } from '@naranhi/core/lib/taxonomy';
import type { BenefitClause } from './benefitClause';
import { ILLNESS_CLAUSES } from './illnessClauses';

const MEDICAL_BILLS: BenefitClause = {
  event: '질병이나 상해로 입원 또는 통원하여 의료비를 부담했을 때',
  definition: [
    '보상하는 의료비',
    '피보험자가 실제로 낸 의료비에서 자기부담금을 뺀 금액을 말합니다. 통원 의료비는 1회에 20만원까지 보상합니다. 실손의료보험에 여러 개 가입했다면 각 계약이 비례하여 나누어 보상합니다.',
  ],
  exclusions: [
    '쌍꺼풀수술, 라식처럼 외모 개선이나 시력 교정을 위한 치료',
    '건강검진, 예방접종과 치료 목적이 아닌 영양제',
    '해외에 있는 의료기관에서 받은 치료',
    '자동차보험이나 산재보험에서 이미 보상받은 의료비',
  ],
};
const INJURY: BenefitClause['definition'] = [
  '상해',
  '갑작스럽고 우연한 외부의 사고(재해)로 몸을 다친 것을 말합니다.',
];
const DANGEROUS = '직업이나 동호회 활동으로 하는 암벽등반, 스카이다이빙, 스쿠버다이빙 중의 사고';
const DEATH: BenefitClause = {
  event: '사망했을 때',
  definition: [
    '사망',
    '질병이나 재해로 숨진 것을 말하며, 법원의 실종선고를 받은 경우를 포함합니다.',
  ],
};
const DENTAL_EXCLUSIONS = [
  '치아교정, 치아미백과 라미네이트처럼 미용을 위한 치료',
  '보장이 시작되기 전에 이미 진단받았거나 뽑은 치아의 치료',
];

export const BENEFIT_CLAUSES: Record<SpecificCoverage, BenefitClause> = {
  ...ILLNESS_CLAUSES,
  'medical.standard': {
    ...MEDICAL_BILLS,
    event: '질병이나 상해로 입원 또는 통원하여 국민건강보험 급여 항목의 본인부담금을 냈을 때',
  },
  'medical.nonCovered': {
    event: '질병이나 상해로 비급여 치료를 받고 의료비를 부담했을 때',
    definition: [
      '비급여 치료',
      '국민건강보험이 적용되지 않는 치료를 말합니다. 도수치료는 1년에 50회와 350만원까지, 비급여 주사료는 250만원까지, MRI는 300만원까지 보상합니다.',
    ],
    exclusions: MEDICAL_BILLS.exclusions,
  },
  'medical.senior': MEDICAL_BILLS,
  'medical.preexisting': MEDICAL_BILLS,
  'hospital.surgery': {
    event: '질병이나 상해를 직접 치료하려고 수술을 받았을 때',
    definition: [
      '수술',
      '의사가 기구로 몸의 일부를 자르거나 떼어 내는 것을 말합니다. 내시경으로 용종을 떼어 내는 것은 수술로 보며, 주사기로 뽑아내거나 약을 넣는 것은 수술로 보지 않습니다.',
    ],
    exclusions: ['미용을 위한 성형수술, 시력교정술과 제왕절개'],
  },
  'hospital.daily': {
    event: '질병이나 상해를 직접 치료하려고 1일 이상 입원했을 때',
    definition: ['입원', '의사의 판단에 따라 병원에 머물면서 치료에 전념하는 것을 말합니다.'],
    exclusions: ['건강검진이나 요양만을 위한 입원'],
  },
  'hospital.room': { event: '질병이나 상해로 중환자실에 1일 이상 입원했을 때' },
  'accident.disability': {
    event: '상해로 장해지급률 3% 이상의 후유장해가 남았을 때',
    definition: INJURY,
    exclusions: [DANGEROUS],
  },
  'accident.fracture': {
    event: '상해로 골절 또는 심재성 2도 이상의 화상을 진단받았을 때',
    definition: INJURY,
    exclusions: ['치아가 깨지거나 부러진 경우(치아파절)', DANGEROUS],
  },
  'accident.driver': {
    event: '자가용 자동차를 운전하다 낸 사고로 피해자에게 형사합의금을 지급했을 때',
    exclusions: ['음주운전, 무면허운전 또는 사고 뒤의 도주(뺑소니)', '영업 목적의 운전 중 사고'],
  },
  'accident.liability': {
    event:
      '일상생활 중의 우연한 사고나 사는 집의 누수로 남의 몸이나 재물에 손해를 입혀 법률상 배상책임을 졌을 때',
    exclusions: ['직무를 하다가 생긴 배상책임', '함께 사는 가족에 대한 배상책임'],
  },
  'care.longTerm': {
    event: '장기요양상태가 되었을 때',
    definition: [
      '장기요양상태',
      '노인장기요양보험의 장기요양 1등급부터 5등급까지 가운데 하나로 판정받은 상태를 말합니다.',
    ],
  },
  'care.carer': {
    event: '입원한 동안 비용을 내고 간병인을 하루 8시간 이상 사용했을 때',
    exclusions: ['가족이 비용을 받지 않고 간병한 경우'],
  },
  'death.term': DEATH,
  'death.whole': DEATH,
  'death.accident': {
    event: '교통사고 등의 재해를 직접 원인으로 사망했을 때',
    definition: ['재해', '갑작스럽고 우연한 외부의 사고를 말하며, 질병은 포함하지 않습니다.'],
    exclusions: [DANGEROUS],
  },
  'dental.restore': {
    event: '충치(치아우식증)나 상해로 보존치료를 받았을 때',
    definition: ['보존치료', '치아를 뽑지 않고 레진, 인레이나 크라운으로 고치는 치료를 말합니다.'],
    exclusions: DENTAL_EXCLUSIONS,
    codes: 'K02, K04',
  },
  'dental.prosthetic': {
    event: '충치, 잇몸질환이나 상해로 영구치를 뽑고 보철치료를 받았을 때',
    definition: ['보철치료', '임플란트, 브릿지와 틀니를 말합니다. 사랑니는 영구치에서 제외합니다.'],
    exclusions: DENTAL_EXCLUSIONS,
    codes: 'K02, K04, K05',
  },
  'dental.gum': {
    event: '신경치료, 치주질환 치료 또는 치료 목적의 스케일링을 받았을 때',
    exclusions: DENTAL_EXCLUSIONS,
    codes: 'K04, K05',
  },
  'child.newborn': {
    event: '보험증권에 적힌 아이가 선천이상으로 수술을 받거나 저체중아로 태어났을 때',
    definition: [
      '저체중아',
      '2.5kg 미만으로 태어나 인큐베이터를 3일 이상 사용한 신생아를 말합니다.',
    ],
    codes: 'P07, Q00~Q99',
  },
  'child.pregnancy': {
    event: '임신중독증, 임신성 당뇨나 조기진통으로 입원했을 때',
    exclusions: ['정상 분만과 난임 시술을 위한 입원'],
    codes: 'O11~O15, O24, O60',
  },
};
