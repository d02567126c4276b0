/** How a benefit reads when it takes in a whole class of losses without naming each. */
export const MEDICAL_BILLS =
  '실손의료, 입원의료비, 통원의료비, 질병의료비, 상해의료비, 의료비보장, 반려동물의 치료비';
const ILLNESS_OR_INJURY =
  '질병 및 재해, 질병 또는 재해, 질병 또는 상해, 상해 또는 질병, 질병이나 상해, 질병이나 재해';
export const ANY_ILLNESS = `${MEDICAL_BILLS}, ${ILLNESS_OR_INJURY}, 질병입원, 질병통원, 질병수술, 질병치료, 질병으로 입원, 질병으로 수술`;
export const INJURY_TREATMENT = `${MEDICAL_BILLS}, ${ILLNESS_OR_INJURY}, 상해수술, 재해수술, 상해입원, 재해입원`;
export const ANY_INJURY = '상해, 재해';
export const ANY_SURGERY = `${MEDICAL_BILLS}, 질병수술, 상해수술, 재해수술, 종수술`;
export const CANCER = '암진단, 암으로 진단, 일반암, 암보장';
export const DENTAL = '치아치료, 치과치료, 보존치료, 보철치료';
export const LIABILITY = '배상책임';
export const TRAFFIC = '교통사고, 교통상해, 교통재해, 자동차사고';
export const PET = '반려동물, 반려견, 반려묘';
