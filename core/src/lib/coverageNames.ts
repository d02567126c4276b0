export interface CoverageNames {
  ko: string;
  en: string;
  /** For tags and tiles, where the full name is too long. */
  short?: { ko: string; en: string };
  /** Everyday words. They help search and assert nothing about what is covered. */
  words: readonly string[];
}

export const CATEGORY_NAMES = {
  cancer: { ko: '암', en: 'Cancer', words: ['암보험'] },
  brainHeart: { ko: '뇌·심장', en: 'Brain and heart', words: ['뇌심', '뇌심장', '2대질병'] },
  medical: {
    ko: '병원비(실손)',
    en: 'Medical bills',
    short: { ko: '실손', en: 'Medical bills' },
    words: ['실비', '실비보험', '실손보험'],
  },
  hospital: {
    ko: '수술·입원',
    en: 'Surgery and hospital stays',
    short: { ko: '수술·입원', en: 'Hospital' },
    words: [],
  },
  accident: {
    ko: '사고·운전',
    en: 'Accidents and driving',
    short: { ko: '사고·운전', en: 'Accidents' },
    words: ['상해보험'],
  },
  care: {
    ko: '치매·간병',
    en: 'Dementia and care',
    short: { ko: '치매·간병', en: 'Care' },
    words: ['간병보험'],
  },
  death: {
    ko: '사망·가족 생활비',
    en: 'Death and family support',
    short: { ko: '사망', en: 'Death' },
    words: ['사망보험'],
  },
  dental: { ko: '치아', en: 'Dental', words: ['치아보험', '치과', '치과보험'] },
  child: {
    ko: '자녀·태아',
    en: 'Children and pregnancy',
    short: { ko: '자녀·태아', en: 'Children' },
    words: ['어린이보험', '자녀보험', '아이보험', '태아보험'],
  },
} as const satisfies Record<string, CoverageNames>;

export const SPECIFIC_NAMES = {
  'cancer.general': {
    ko: '일반암 진단비',
    en: 'Cancer diagnosis',
    short: { ko: '일반암', en: 'Cancer diagnosis' },
    words: ['암보험', '암진단금', '암진단자금'],
  },
  'cancer.minor': {
    ko: '유사암 진단비',
    en: 'Thyroid, skin and early-stage cancer',
    short: { ko: '유사암', en: 'Early-stage cancer' },
    words: ['갑상선암', '제자리암', '상피내암', '경계성종양', '기타피부암'],
  },
  'cancer.reduced': {
    ko: '소액암 진단비',
    en: 'Reduced-benefit cancers',
    short: { ko: '소액암', en: 'Reduced-benefit cancer' },
    words: ['특정소액암', '유방암', '전립선암'],
  },
  'cancer.highCost': {
    ko: '고액암 진단비',
    en: 'High-cost cancer',
    short: { ko: '고액암', en: 'High-cost cancer' },
    words: ['백혈병', '뇌암', '골수암'],
  },
  'cancer.recurrent': {
    ko: '재진단암·전이암',
    en: 'Recurrence or spread',
    short: { ko: '재진단암', en: 'Cancer recurrence' },
    words: ['재발암', '두번째암'],
  },
  'cancer.treatment': {
    ko: '암 치료비',
    en: 'Cancer treatment',
    words: ['항암', '방사선', '표적항암', '중입자', '암주요치료비'],
  },
  'cancer.hospital': {
    ko: '암 수술·입원비',
    en: 'Cancer surgery and stay',
    short: { ko: '암 수술·입원', en: 'Cancer surgery and stay' },
    words: ['로봇수술', '다빈치', '암입원일당'],
  },
  'brainHeart.cerebrovascular': {
    ko: '뇌혈관질환 진단비',
    en: 'Cerebrovascular disease',
    short: { ko: '뇌혈관질환', en: 'Cerebrovascular' },
    words: ['뇌혈관', '뇌동맥류'],
  },
  'brainHeart.stroke': {
    ko: '뇌졸중 진단비',
    en: 'Stroke',
    short: { ko: '뇌졸중', en: 'Stroke' },
    words: ['중풍', '뇌경색', '뇌졸증'],
  },
  'brainHeart.haemorrhage': {
    ko: '뇌출혈 진단비',
    en: 'Brain haemorrhage',
    short: { ko: '뇌출혈', en: 'Brain haemorrhage' },
    words: ['뇌일혈'],
  },
  'brainHeart.ischaemic': {
    ko: '허혈성심장질환 진단비',
    en: 'Ischaemic heart disease',
    short: { ko: '허혈성심장질환', en: 'Ischaemic heart' },
    words: ['협심증', '허혈성'],
  },
  'brainHeart.heartAttack': {
    ko: '급성심근경색 진단비',
    en: 'Heart attack',
    short: { ko: '급성심근경색', en: 'Heart attack' },
    words: ['심근경색'],
  },
  'brainHeart.otherHeart': {
    ko: '기타 심혈관질환',
    en: 'Other heart disease',
    words: ['부정맥', '심부전'],
  },
  'medical.standard': {
    ko: '실손의료비',
    en: 'Medical expense reimbursement',
    short: { ko: '실손의료비', en: 'Medical expenses' },
    words: ['실비', '실손', '의료실비', '통원비'],
  },
  'medical.nonCovered': {
    ko: '비급여 특약',
    en: 'Costs outside national insurance',
    short: { ko: '비급여', en: 'Non-covered costs' },
    words: ['도수치료', 'MRI', '비급여 주사'],
  },
  'medical.senior': { ko: '노후 실손', en: 'Senior plan', words: ['노인 실비', '부모님 실비'] },
  'medical.preexisting': {
    ko: '유병력자 실손',
    en: 'Plan for existing conditions',
    short: { ko: '유병력자 실손', en: 'Existing conditions' },
    words: ['유병자 실비'],
  },
  'hospital.surgery': {
    ko: '질병·상해 수술비',
    en: 'Surgery benefit',
    short: { ko: '수술비', en: 'Surgery' },
    words: ['수술보험', '종수술비', '1~5종', 'N대질병'],
  },
  'hospital.daily': { ko: '입원일당', en: 'Daily hospital cash', words: ['입원비', '입원보험'] },
  'hospital.room': { ko: '상급병실·중환자실', en: 'Private room or ICU', words: ['1인실'] },
  'accident.disability': {
    ko: '상해 후유장해',
    en: 'Lasting disability',
    short: { ko: '후유장해', en: 'Lasting disability' },
    words: ['상해보험', '재해장해', '후유장애'],
  },
  'accident.fracture': {
    ko: '골절·화상',
    en: 'Fractures and burns',
    words: ['깁스', '골절진단비'],
  },
  'accident.driver': {
    ko: '운전자 비용',
    en: "Driver's legal costs",
    words: ['운전자보험', '벌금', '형사합의금'],
  },
  'accident.liability': {
    ko: '일상생활 배상책임',
    en: 'Personal liability',
    short: { ko: '배상책임', en: 'Personal liability' },
    words: ['일배책', '가족일배책', '누수'],
  },
  'care.dementiaMild': {
    ko: '경증 치매',
    en: 'Mild dementia',
    words: ['치매보험', '경도치매', 'CDR 1'],
  },
  'care.dementiaSevere': { ko: '중증 치매', en: 'Severe dementia', words: ['치매보험', 'CDR 3'] },
  'care.longTerm': {
    ko: '장기요양',
    en: 'Long-term care',
    words: ['요양등급', '재가급여', '시설급여'],
  },
  'care.carer': {
    ko: '간병인 지원·사용 일당',
    en: 'Carer provided or paid for',
    short: { ko: '간병인', en: 'Carer' },
    words: ['간병비', '간병인보험', '간호간병'],
  },
  'death.term': { ko: '정기보험', en: 'Term life', words: ['정기'] },
  'death.whole': { ko: '종신보험', en: 'Whole life', words: ['종신'] },
  'death.accident': {
    ko: '상해·재해 사망',
    en: 'Accidental death',
    short: { ko: '상해 사망', en: 'Accidental death' },
    words: ['사고사망'],
  },
  'death.ci': {
    ko: 'CI·GI 선지급',
    en: 'Critical-illness advance',
    words: ['중대질병', 'CI보험', 'GI보험'],
  },
  'dental.restore': {
    ko: '보존치료',
    en: 'Fillings and crowns',
    words: ['충치', '레진', '인레이', '크라운'],
  },
  'dental.prosthetic': {
    ko: '보철치료',
    en: 'Implants, bridges, dentures',
    short: { ko: '보철치료', en: 'Implants and dentures' },
    words: ['임플란트', '브릿지', '틀니'],
  },
  'dental.gum': { ko: '신경·잇몸 치료', en: 'Root canal and gums', words: ['스케일링', '치주'] },
  'child.general': {
    ko: '어린이 질병·상해',
    en: 'Child illness and injury',
    words: ['어린이보험', '자녀보험', '아이보험'],
  },
  'child.newborn': {
    ko: '선천이상·저체중아',
    en: 'Congenital conditions, premature birth',
    short: { ko: '선천이상·저체중아', en: 'Newborn conditions' },
    words: ['태아보험', '인큐베이터'],
  },
  'child.pregnancy': { ko: '임신·출산 질환', en: 'Pregnancy complications', words: ['산모특약'] },
} as const satisfies Record<string, CoverageNames>;
