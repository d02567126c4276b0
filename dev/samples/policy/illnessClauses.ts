import type { SpecificCoverage } from '@naranhi/core/lib/taxonomy';
import type { BenefitClause } from './benefitClause';

const SCAN = '진단은 전문의가 뇌 CT, MRI 또는 뇌혈관조영술의 결과를 근거로 내려야 합니다.';
const HEART_TEST = '진단은 전문의가 심전도, 심장초음파 또는 관상동맥촬영의 결과로 내려야 합니다.';
const DEMENTIA_EXCLUSIONS = ['알코올 중독이나 처방받지 않은 약물 때문에 생긴 인지기능 장애'];

/** Benefits paid on a diagnosis or its treatment. */
export const ILLNESS_CLAUSES = {
  'cancer.general': {
    event: '암으로 진단이 확정되었을 때',
    definition: [
      '암',
      '위암, 폐암, 간암, 대장암, 유방암처럼 질병 분류표에서 정한 악성신생물을 말합니다. 갑상선암, 기타피부암, 제자리암과 경계성종양은 암에서 제외합니다. 진단 확정은 병리과 전문의가 조직검사 또는 혈액검사의 현미경 소견을 근거로 내려야 합니다.',
    ],
    codes: 'C00~C43, C45~C72, C74~C97',
  },
  'cancer.minor': {
    event: '갑상선암, 기타피부암, 제자리암 또는 경계성종양으로 진단이 확정되었을 때',
    definition: [
      '유사암',
      '갑상선암, 기타피부암, 제자리암과 경계성종양을 말합니다. 양성 종양과 용종은 유사암에 해당하지 않습니다.',
    ],
    codes: 'C44, C73, D00~D09, D37~D48',
  },
  'cancer.reduced': {
    event: '소액암으로 진단이 확정되었을 때',
    definition: ['소액암', '암 가운데 유방암, 자궁경부암, 자궁체부암과 방광암을 말합니다.'],
    codes: 'C50, C53, C54, C67',
  },
  'cancer.highCost': {
    event: '고액암으로 진단이 확정되었을 때',
    definition: ['고액암', '백혈병, 뇌암, 뼈암, 췌장암과 식도암을 말합니다.'],
    codes: 'C15, C25, C40, C41, C70~C72, C91~C95',
  },
  'cancer.recurrent': {
    event: '직전 암 진단일부터 2년이 지난 뒤에 재진단암으로 진단이 확정되었을 때',
    definition: ['재진단암', '재발한 암, 다른 곳으로 전이된 암과 새로 생긴 암을 말합니다.'],
  },
  'cancer.treatment': {
    event: '암을 직접 치료하려고 항암방사선치료 또는 항암약물치료를 받았을 때',
    definition: [
      '항암치료',
      '방사선이나 항암제(표적항암제를 포함합니다)로 암세포를 없애거나 자라지 못하게 하는 치료를 말합니다.',
    ],
    exclusions: ['면역력을 높이거나 암의 후유증을 줄이려고 받은 치료'],
  },
  'cancer.hospital': {
    event: '암을 직접 치료하려고 수술(로봇수술을 포함합니다)을 받았을 때',
    exclusions: ['진단을 위해 조직만 떼어 내는 생검'],
  },
  'brainHeart.cerebrovascular': {
    event: '뇌혈관질환으로 진단이 확정되었을 때',
    definition: ['뇌혈관질환', `뇌출혈, 뇌경색, 뇌동맥류 등 뇌혈관의 질병을 말합니다. ${SCAN}`],
    codes: 'I60~I69',
  },
  'brainHeart.stroke': {
    event: '뇌졸중으로 진단이 확정되었을 때',
    definition: ['뇌졸중', `뇌출혈, 뇌경색증과 뇌동맥의 폐쇄 및 협착을 말합니다. ${SCAN}`],
    exclusions: ['일과성 뇌허혈 발작'],
    codes: 'I60~I63, I65, I66',
  },
  'brainHeart.haemorrhage': {
    event: '뇌출혈로 진단이 확정되었을 때',
    definition: ['뇌출혈', `질병으로 생긴 머리 안의 출혈을 말하며 뇌경색은 제외합니다. ${SCAN}`],
    exclusions: ['머리를 다쳐서 생긴 외상성 뇌출혈'],
    codes: 'I60~I62',
  },
  'brainHeart.ischaemic': {
    event: '허혈성심장질환으로 진단이 확정되었을 때',
    definition: ['허혈성심장질환', `협심증과 급성심근경색증 등을 말합니다. ${HEART_TEST}`],
    codes: 'I20~I25',
  },
  'brainHeart.heartAttack': {
    event: '급성심근경색증으로 진단이 확정되었을 때',
    definition: [
      '급성심근경색증',
      `관상동맥이 막혀 심장근육이 괴사한 상태를 말하며 협심증은 제외합니다. ${HEART_TEST}`,
    ],
    codes: 'I21~I23',
  },
  'brainHeart.otherHeart': {
    event: '부정맥 또는 심부전으로 진단이 확정되었을 때',
    codes: 'I47~I50',
  },
  'care.dementiaMild': {
    event: '경증 치매로 진단받고 그 상태가 90일 이상 이어졌을 때',
    definition: ['경증 치매', '전문의가 평가한 임상치매척도(CDR)가 1점 이상인 상태를 말합니다.'],
    exclusions: DEMENTIA_EXCLUSIONS,
    codes: 'F00~F03, G30',
  },
  'care.dementiaSevere': {
    event: '중증 치매로 진단받고 그 상태가 90일 이상 이어졌을 때',
    definition: ['중증 치매', '전문의가 평가한 임상치매척도(CDR)가 3점 이상인 상태를 말합니다.'],
    exclusions: DEMENTIA_EXCLUSIONS,
    codes: 'F00~F03, G30',
  },
  'death.ci': {
    event: '중대질병으로 진단이 확정되었을 때',
    definition: [
      '중대질병',
      '암, 뇌출혈과 급성심근경색증을 말합니다. 미리 지급한 금액은 사망보험금에서 뺍니다.',
    ],
    codes: 'C00~C97, I21~I23, I60~I62',
  },
  'child.general': {
    event: '어린이 주요질병으로 진단이 확정되었을 때',
    definition: ['어린이 주요질병', '소아암, 백혈병, 1형 당뇨병과 가와사키병을 말합니다.'],
    codes: 'C00~C97, E10, M30.3',
  },
} satisfies Partial<Record<SpecificCoverage, BenefitClause>>;
