import { expect, test } from 'vitest';
import { tagBenefit } from '../../src/lib/import/disclosure/benefitTags';

test.each([
  ['가람 암진단금(유사암 제외)', ['cancer.general']],
  ['「고액암」 이외의 암 진단금', ['cancer.general']],
  ['가람 유사암·소액암 진단금', ['cancer.minor', 'cancer.reduced']],
  ['췌장암 진단금', ['cancer']],
  ['가람 주요암 진단금', ['cancer']],
  ['가람 암수술특약', ['cancer.hospital']],
  ['가람 표적항암치료특약', ['cancer.treatment']],
  ['가람 뇌혈관질환 진단금', ['brainHeart.cerebrovascular']],
  ['가람 뇌혈관질환 수술비', ['brainHeart']],
  ['외상성 뇌출혈 위로금', []],
  ['암진단시 보험료납입면제특약', []],
  ['가람치매간병보험 골절특약', ['accident.fracture']],
  ['가람 경도이상치매 진단금', ['care.dementiaMild', 'care.dementiaSevere']],
  ['가람 간병인 입원일당', ['care.carer']],
  ['가람 1인실 입원일당', ['hospital.room']],
  ['자전거사고 사망보험금', ['death.accident']],
  ['크라운·임플란트 치료비', ['dental.restore', 'dental.prosthetic']],
])('%s', (name, tags) => expect(tagBenefit(name)).toEqual(tags));

test.each([
  [
    '큰병 진단금',
    '암(갑상선암 제외) 또는 뇌졸중으로 진단된 때',
    ['cancer.general', 'brainHeart.stroke'],
  ],
  ['사망보험금', '재해 때문에 사망한 때', ['death.accident']],
  ['사망보험금', '사망한 때 (다만, 재해로 사망하면 두 배)', ['death']],
  ['소액암 진단금', '제자리암으로 진단된 때', ['cancer.reduced', 'cancer.minor']],
  ['생활자금', '재해 또는 재해 이외의 원인으로 장해가 남은 때', ['accident.disability']],
  ['생활자금', '재해 이외의 원인으로 장해가 남은 때', []],
  ['응급실비', '재해로 응급실에 간 때', ['accident']],
  ['통근특약', '버스 사고로 사망한 때 *이외 보장은 요약서에', ['death.accident']],
  ['큰병 진단금', '중대한 화상으로 진단된 때', []],
  ['큰병 진단금', '2대질병으로 진단된 때', ['brainHeart']],
  ['가람 뇌심특약', '심근경색으로 진단된 때', ['brainHeart.heartAttack']],
  ['가람 뇌심수술특약', '심근경색으로 진단된 때', ['brainHeart']],
  ['가람 또받는암특약', '재진단암으로 진단된 때', ['cancer.recurrent']],
  ['튼튼자금', '암으로 진단되지 않고 살아 있을 때', []],
])('%s, paid on %s', (name, reason, tags) => expect(tagBenefit(name, reason)).toEqual(tags));
