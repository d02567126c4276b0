import type { SpecificCoverage } from '@naranhi/core/lib/taxonomy';

export interface Benefit {
  name: string;
  /** How often it is paid. */
  limit: string;
  /** 면책기간: how long after joining cover starts. */
  waiting?: string;
  /** 감액기간: how long after joining only half is paid. */
  halved?: string;
}

const ONCE = { limit: '최초 1회' };
const ILLNESS = { ...ONCE, halved: '1년' };
const CANCER = { ...ILLNESS, waiting: '90일' };
const DEMENTIA = { ...ONCE, waiting: '1년' };

/** The facts that both a product's disclosure and its policy state. */
export const BENEFITS: Record<SpecificCoverage, Benefit> = {
  'cancer.general': { name: '일반암 진단비', ...CANCER },
  'cancer.minor': { name: '유사암 진단비', ...ILLNESS },
  'cancer.reduced': { name: '소액암 진단비', ...CANCER },
  'cancer.highCost': { name: '고액암 진단비', ...CANCER },
  'cancer.recurrent': { name: '재진단암 진단비', limit: '2년마다 1회', waiting: '90일' },
  'cancer.treatment': { name: '항암 방사선·약물 치료비', ...CANCER, limit: '연간 1회' },
  'cancer.hospital': { name: '암 수술비', ...CANCER, limit: '수술 1회당' },
  'brainHeart.cerebrovascular': { name: '뇌혈관질환 진단비', ...ILLNESS },
  'brainHeart.stroke': { name: '뇌졸중 진단비', ...ILLNESS },
  'brainHeart.haemorrhage': { name: '뇌출혈 진단비', ...ILLNESS },
  'brainHeart.ischaemic': { name: '허혈성심장질환 진단비', ...ILLNESS },
  'brainHeart.heartAttack': { name: '급성심근경색증 진단비', ...ILLNESS },
  'brainHeart.otherHeart': { name: '부정맥·심부전 진단비', ...ILLNESS },
  'medical.standard': { name: '급여 실손의료비', limit: '자기부담률 20%' },
  'medical.nonCovered': { name: '비급여 실손의료비', limit: '자기부담률 30%' },
  'medical.senior': { name: '노후 실손의료비', limit: '자기부담률 30%' },
  'medical.preexisting': { name: '유병력자 실손의료비', limit: '자기부담률 30%' },
  'hospital.surgery': { name: '질병·상해 수술비', limit: '수술 1회당' },
  'hospital.daily': { name: '입원일당', limit: '입원 1일당, 180일 한도' },
  'hospital.room': { name: '중환자실 입원일당', limit: '입원 1일당, 30일 한도' },
  'accident.disability': { name: '상해 후유장해 보험금', limit: '장해지급률을 곱한 금액' },
  'accident.fracture': { name: '골절·화상 진단비', limit: '사고 1회당' },
  'accident.driver': { name: '교통사고 처리지원금', limit: '사고 1회당, 실제 낸 금액' },
  'accident.liability': { name: '일상생활 배상책임 보험금', limit: '자기부담금 20만원' },
  'care.dementiaMild': { name: '경증 치매 진단비', ...DEMENTIA },
  'care.dementiaSevere': { name: '중증 치매 진단비', ...DEMENTIA },
  'care.longTerm': { name: '장기요양 진단비', ...ONCE, waiting: '90일' },
  'care.carer': { name: '간병인 사용 일당', limit: '사용 1일당, 180일 한도' },
  'death.term': { name: '사망보험금', ...ONCE },
  'death.whole': { name: '사망보험금', ...ONCE },
  'death.accident': { name: '재해 사망보험금', ...ONCE },
  'death.ci': { name: '중대질병 선지급금', ...CANCER },
  'dental.restore': { name: '보존치료비', limit: '치아 1개당', waiting: '90일', halved: '1년' },
  'dental.prosthetic': {
    name: '보철치료비',
    limit: '치아 1개당, 연간 3개 한도',
    waiting: '90일',
    halved: '2년',
  },
  'dental.gum': { name: '신경·잇몸 치료비', limit: '치료 1회당', waiting: '90일' },
  'child.general': { name: '어린이 주요질병 진단비', ...ONCE },
  'child.newborn': { name: '선천이상 수술·저체중아 육아비', ...ONCE },
  'child.pregnancy': { name: '임신·출산 질환 입원비', limit: '입원 1회당' },
};
