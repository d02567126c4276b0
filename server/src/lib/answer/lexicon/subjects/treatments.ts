import { subjects, type Subject } from '../notation';
import { ANY_SURGERY, DENTAL, MEDICAL_BILLS } from './covers';

const OUTCOMES = `
  사망 | 죽-, 돌아가시-, 숨지-, 세상을 떠나-, 세상 떠나-, 하늘나라, 무지개다리, 목숨, 유족, 사망보험금, die, dying, death, pass away, killed, 제가/내가/남편이/아내가 + 잘못되-
  후유장해, 장해 | 후유장애, 후유증, 장애, 불구, 못 쓰게, 못 움직이-, 못 걷-, disabilit, disabled, impairment`;

const BENEFITS = `
  입원 | 입원비, 암입원, 입원일당, 병원에 누워, hospitaliz, hospitalis, inpatient, hospital stay, admitted, in hospital, in the hospital
  통원, 외래 | 병원 다니-, 동네 병원, 동네 의원, 진료 보-, outpatient, clinic, doctor visit
  수술 | 수술비, 암수술, surgery, surgeries, surgical, operation
  의료비, 치료비 | 병원비, 진료비, 실비, 실손, medical bill, medical expense, medical cost, hospital bill, treatment cost, vet bill, hospital/doctor + charges/fees
  진단비, 진단금, 진단급여금, 진단보험금, 진단자금 | diagnosis benefit | 진단확정, 진단이 확정`;

const OTHER_BENEFITS = `
  헬스케어, 건강관리서비스 | 진료예약, 검진 + 무료/공짜/할인/혜택, 건강상담, 간호사 동행, health care service
  홀인원, 알바트로스 | hole in one
  골프용품 | 골프채, golf club | 휴대품
  결혼자금, 결혼축하금 | 결혼 + 축하/비용, wedding
  출산축하금, 출산지원금 | 출산/아기/아이 + 축하금, baby bonus
  펀드, 특별계정 | 투자, fund switch, invest
  통역, 번역 | interpreter, translat
  격리, 검역 | quarantine | 전염병
  대리운전 비용, 대리운전비 | 대리운전/대리기사 + 부르-/비용/요금
  다자녀 | 둘째/셋째/형제 + 할인/깎아, sibling discount
  방역, 소독 | 빈대, bedbug
  가사도우미, 가사지원 | housekeep
  생활자금, 생활비 | 생계비, living expenses, living benefit | 연금전환
  선지급 | 시한부, 여명, 사망보험금 + 미리/먼저/당기-, terminal, accelerated, 개월/달/살날 + 남았/안 남-
  장례, 장제비 | 상조, 화장 비용, 화장비, 납골, funeral, cremation, burial, 화장하-, 장례식, 수목장 | 신속지급
  실종 | 행방불명, 생사, goes missing, go missing, missing person, disappear | 실종선고
  교육자금, 학자금 | 등록금, 입학, 학비, 학원비, tuition, school fee
  실업, 실직, 구직급여 | 해고, 권고사직, 잘리- + 회사/직장, unemploy, lose my job, laid off
  휴업, 소득보상 | 일 못 하-, 일을 못 하-, 영업 못 하-, 월급, lost income, lost wages, loss of income
  연명의료 | 연명치료, 존엄사, 호흡기 + 떼-, life support`;

const CARE = `
  처방조제, 약제비, 처방 | 약값, 약국, 약 타-, 약 짓-, 약제, prescription, pharmacy, medicine, medication, drug, 약 사-, 약을 사-
  응급실, 응급 | emergency, er
  구급차, 이송 | 앰뷸런스, 엠뷸런스, 119, 후송, ambulance, evacuat | 송환
  중환자실 | 집중치료실, icu, intensive care
  상급병실, 병실료 | 1인실, 2인실, 일인실, 특실, 독실, 병실, private room, single room
  요양병원 | convalescent, nursing hospital
  상급종합병원, 종합전문요양기관, 종합병원 | 대학병원, 큰 병원, university hospital, general hospital
  비급여 | 건강보험 안 되-, 건강보험이 안 되-, non covered, uninsured treatment
  적용받지 못 | 건강보험 + 적용 못/적용을 못/적용 안/없-/자격, without/not/no/dont + national health insurance | 국민건강보험 비가입
  본인부담금 상한, 본인부담상한 | 상한제
  도수치료, 체외충격파, 증식치료 | 도수, 충격파, 카이로프랙틱, manual therapy, chiropract, shockwave | 척추지압술
  물리치료, 재활 | physiotherapy, physical therapy, rehab
  자기공명영상, mri, mra | 엠알아이, 엠아르아이
  ct, 초음파, 내시경, 엑스레이, 파노라마 | 씨티, 피검사, 혈액검사, 검사비, x ray, ultrasound, endoscop, colonoscop, blood test | 검사료, 방사선
  건강검진, 정기검진, 검진, 수반하지 않는 건강진단 | 종합검진, checkup, check up, screening
  예방접종, 백신 | 예방주사, 독감 주사, 접종, vaccin, immuniz, flu shot
  영양제, 비타민 | 수액, 링거, 링겔, 영양주사, 마늘주사, 건강기능식품, 유산균, supplement, vitamin, iv drip | 보신용, 건강보조
  주사료, 주사 | injection
  한방치료, 한방, 한약, 첩약 | 한의원, 보약, 한의사, herbal, oriental medicine, korean medicine, traditional medicine
  침술, 약침, 추나, 부항 | 침, 침 맞-, 뜸, acupunctur | 한방
  왕진, 원격진료 | 비대면 진료, house call, telemedicine
  보조기, 보청기, 의족, 의수, 목발 | 휠체어, 보장구, hearing aid, wheelchair, crutch, prosthe | 진료재료, 신체보조장구
  안경, 콘택트렌즈 | 렌즈, 선글라스, glasses, contact lens, spectacles
  제증명, 증명료 | 진단서 + 발급비/비용/떼는 돈, certificate fee | 진료와 무관한
  산재보험, 산업재해, 업무 중 | 산재, 일하다, 출퇴근 + 다치-, 근무 중, at work, workers comp, work injury
  의료비를 감면, 감면받은 | 병원비/진료비/직원/지인/유공자 + 할인받-/감면/깎아 준`;

const OPERATIONS = `
  장기이식 | 간이식, 신장이식, 이식, 기증, transplant, donor
  인공관절 | joint replacement, knee replacement, hip replacement
  스텐트, 카테터 | stent, catheter | 관상동맥
  로봇수술, 다빈치 | robotic
  시술, 레이저 | laser | 천자, 흡인, 신경차단
  수혈 | transfusion
  고주파, 하이푸, 쇄석술 | 색전술, 맘모톰, hifu, ablation, lithotripsy | 비관혈`;

const ELECTIVE = `
  성형, 미용, 외모개선 | 쌍꺼풀, 쌍수, 코 수술, 보톡스, 필러, 가슴 확대, cosmetic, plastic surgery, botox, nose job, 코 + 높이-/세우-, 양악, 리프팅
  유방재건, 재건수술, 재건술 | 가슴 + 복원/재건, reconstruct
  가발 | wig
  유전자검사 | genetic test, dna test
  시력교정, 라식, 라섹 | 렌즈삽입, lasik, lasek, vision correction, laser eye | 외모개선
  포경, 정관, 피임 | circumcision, vasectomy, contracepti | 불임수술`;

const TEETH = `
  치과, 치아 | 이빨, 어금니, 앞니, 치통, 이가 아프-, dental, dentist, tooth, teeth | 구강
  임플란트 | 임프란트, 인플란트, implant, 임플, 이/이빨/치아 + 심- | 보철, 치과치료
  틀니, 가철성의치 | denture | 의치, 보철, 치과치료
  브릿지, 고정성가공의치 | 브리지, bridge | 의치, 보철, 치과치료
  보철, 의치 | dental prosthe | 치과치료
  크라운 | 금니, 씌우-, crown | 보존치료, 보철, 치과치료
  충치, 치아우식, 충전치료 | 때우-, 레진, 인레이, 온레이, 아말감, 썩-, cavity, cavities, filling, decay | 보존치료, 치과치료
  신경치료, 치수치료, 근관치료 | root canal | 치과치료
  스케일링, 치석 | 스켈링, scaling, teeth cleaning, dental cleaning | 치과치료
  치주질환, 잇몸 | 치주염, 치은염, 풍치, gum, periodont | 치과치료
  발치, 발거 | 이/이빨/치아/어금니 + 뽑-/빼-, extraction | 치과치료
  사랑니, 제3대구치 | 매복니, wisdom tooth, wisdom teeth | 발치, 치과치료
  교모증, 마모증 | 이갈이, 이/이빨/치아 + 닳-/패이-/시리-, bruxism, teeth grinding | 치과치료
  치열교정, 치아교정, 교정치료, 부정교합 | 교정, 덧니, braces, orthodont | 치과치료
  치아미백, 라미네이트 | 미백, whitening, veneer | 미용
  영구치, 유치 | 젖니, baby tooth, baby teeth, permanent tooth
  치아파절, 치아의 파절 | 이가/이빨/치아/앞니/어금니 + 깨지-/부러지-/금 가-, broken/chipped/break/broke + tooth/teeth, 이빨/앞니/어금니 + 나가- | 파절, 골절`;

export const TREATMENTS: Subject[] = [
  ...subjects('outcome', '', OUTCOMES),
  ...subjects('benefit', '', BENEFITS),
  ...subjects('cost', '', OTHER_BENEFITS),
  ...subjects('cost', MEDICAL_BILLS, CARE),
  ...subjects('cost', ANY_SURGERY, OPERATIONS),
  ...subjects('cost', '', ELECTIVE),
  ...subjects('cost', DENTAL, TEETH),
];
