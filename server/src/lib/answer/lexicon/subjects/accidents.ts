import { subjects, type Subject } from '../notation';
import { ANY_INJURY, INJURY_TREATMENT, TRAFFIC } from './covers';

const INJURIES = `
  골절 | 부러지-, 뼈 + 금/다치-, 금이 가-, fracture, broken/break/broke + bone/arm/leg/wrist/ankle/rib/hip/finger, 뽀개지-, 실금, 갈비뼈/발목/손목/다리/팔 + 나가-/금 가-, 금 갔
  깁스 | 기브스, 반깁스, 석고, 부목, cast, splint
  화상 | 데이-, 데었, 데여, 뜨거운 물, burn, scald | 부식
  염좌, 인대, 탈구, 연골 | 삐었, 삐어, 삐면, 삔, 삐끗, 접질리-, 십자인대, 아킬레스, 힘줄, sprain, ligament, dislocat, tendon, 어깨/팔/턱/관절/팔꿈치 + 빠지-, 탈골, 회전근개, 반월상, 근육 + 파열
  창상봉합, 봉합 | 꿰매-, 살/피부/이마/손/얼굴/입술 + 찢어지-/베이-, stitches, laceration, 꼬매-, 바늘
  흉터, 반흔, 추상 | 흉, scar, disfigure
  뇌진탕, 뇌손상 | 머리 + 다치-/부딪, concussion, head injury`;

const LASTING_HARM = `
  눈이 멀었, 실명 | 눈 + 안 보이-/멀-, 시력 + 잃-, blind, lose + sight/eye | 눈의 장해
  청력 | 귀 + 안 들리-/먹-, 난청, deaf, hearing loss | 귀의 장해
  절단, 잃었을 때 | 손가락/발가락/팔/다리/손/발 + 잘리-/잃-, amputat, lose + finger/limb/arm/leg
  마비, 식물인간 | 뇌사, 혼수, paraly, coma, vegetative | 신경계
  후각, 코의 장해 | 냄새 + 못 맡-, sense of smell
  씹어먹는 기능, 말하는 기능 | 못 씹-, 말을 못 하게, 실어증, speech loss`;

const INJURY = '상해, 재해 | 다치-, 부상, 사고로, injur, hurt, accident';

const CAUSES = `
  의료사고, 의료과실, 환자의 재난 | 의사/병원/의료진 + 실수/과실/잘못, 오진, malpractice | 진료기관의 고의 또는 과실
  추락, 낙상 | 넘어지-, 미끄러지-, 계단, 빙판, fall, fell, slip, 에서 떨어지-, 구르-, 자빠지-, 헛디디-
  익수, 익사 | 물에 빠지-, drown
  개물림 | 개/강아지/뱀/동물/벌레 + 물리-, 한테 물리-, 에게 물리-, 에 물리-, 쏘이-, bitten, sting, stung
  폭행, 강력범죄, 폭력 | 강도, 얻어맞-, 싸우다, 묻지마, 범죄 피해, assault, mugged, violent crime
  중독, 유독 | 연탄가스, 일산화탄소, poison
  감전, 낙뢰, 벼락 | electric shock, lightning, 번개
  스키, 스노보드, 축구, 운동경기, 스포츠 | 보드 타-, 운동하-, 운동 중, 헬스, 농구, 야구, 수영, 골프 치-, 테니스, 배드민턴, 풋살, 태권도, 필라테스, 마라톤, ski, skiing, snowboard, soccer, football, sport, gym | 동호회
  전문등반, 암벽, 빙벽 | 등산, 등반, 클라이밍, 트레킹, climb, mountaineer, hiking, trekking | 동호회
  스카이다이빙, 행글라이딩, 패러글라이딩 | 번지점프, 글라이더, 낙하산, skydiv, paraglid, bungee, hang glid | 동호회
  스쿠버다이빙, 수상보트 | 스쿠버, 스킨스쿠버, 스노클링, 다이빙, 서핑, 래프팅, 제트스키, scuba, diving, snorkel, surf, rafting, jet ski | 동호회
  동호회 | 위험한 + 운동/취미/스포츠/활동, 익스트림, 레저, 액티비티, extreme sport, dangerous + sport/hobby/activit, adventure
  시운전, 흥행 | 레이싱, 경주, 서킷, 카레이스, racing, race | 경기용
  선박 | 배 타-, 배를 타-, 어선, 선원, 크루즈, 낚싯배, ship, boat, cruise
  자전거 | 따릉이, bicycle, cycling, bike
  충돌, 압착 | 부딪치-, 부딪히-, 끼이-, 깔리-, 찔리-, 찍히-, crushed, struck by`;

const EXCLUDED_CAUSES = `
  자살, 자신을 해친 | 자해, 극단적 선택, 극단적인 선택, 스스로 + 목숨/죽-/생을, suicide, self harm, self inflicted, kill myself, own life | 고의
  고의로, 의 고의 | 고의, 일부러, 작정하고, on purpose, intentional, deliberate
  고의로 피보험자를 해친 | 살해, 살인, 죽이-, 해치-, 보험금 + 노리-, murder, kills | 수익자의 고의
  전쟁, 내란, 폭동 | 테러, 시위, 내전, 쿠데타, war, terror, riot, civil unrest | 무력행사
  지진, 천재지변, 해일, 분화 | 자연재해, 쓰나미, 화산, earthquake, natural disaster, tsunami, volcan | 자연의 힘
  태풍, 홍수, 풍수재 | 폭우, 폭설, 침수, 장마, typhoon, flood, storm, hurricane | 천재지변, 자연의 힘
  핵연료, 방사능 | 원전, 피폭, nuclear, radioactiv`;

const DRIVING = `
  교통사고, 교통상해, 교통재해, 자동차사고 | 차 사고, 차에 치이-, 사람 + 쳤/치면/쳐서, 운전 + 사고, 접촉사고, 추돌, 차/뒤에서/운전 + 박-/박히-/들이받-/받히-, car accident, traffic accident, car crash, hit by a car, 차/운전 + 사고 나-/사고 내- | 운수사고
  음주운전, 음주, 알코올, 알콜 | 술, 술 마시-, 술 먹-, 술 취하-, 술김, 소주, 맥주, 반주, 만취, 취해서, 숙취, 한잔, drunk, dui, alcohol, drinking, intoxicat, 술 때문, 음주 사고
  무면허 | 면허 + 없-/안 따-, unlicensed, without a license, without a licence, no license
  도주, 뺑소니 | 도망, 달아나-, 튀었, 그냥 가-, 현장 + 떠나-/이탈/벗어나-, hit and run, flee, fled, 자리 + 뜨-/피하-/벗어나-
  이륜자동차, 이륜차, 오토바이 | 바이크, 스쿠터, motorcycle, motorbike, scooter | 원동기장치
  전동킥보드, 개인형 이동장치 | 킥보드, 전동휠, 전기자전거, e scooter, electric scooter | 원동기장치, 이륜자동차
  대중교통 | 버스, 지하철, 택시, 기차, 전철, ktx, public transport, bus, subway, taxi, train
  영업용, 영업목적 | 배달, 대리운전, 화물차, 택배, 유상운송, 돈 받고 + 운전/태우-, commercial, delivery
  보행, 횡단보도 | 걷다가, 걸어가-, 길 건너-, 길을 건너-, pedestrian, crosswalk | 탑승하지
  건설기계, 농업기계 | 경운기, 트랙터, 굴삭기, 포크레인, 지게차, 덤프, tractor, forklift, excavator
  탑승 중, 동승 | 조수석, 뒷좌석, 뒷자리, 얻어 타-, passenger`;

const CRIMES = `
  학교폭력 | 학폭, 왕따, 따돌림, 괴롭힘, bully, bullied
  유괴, 납치, 인질 | 하이재킹, 미아, kidnap, hostage, hijack, abduct
  성폭력, 스토킹 | 성범죄, 성추행, stalking, sexual assault | 강간, 강력범죄`;

const DRIVERS_COSTS = `
  벌금 | 벌금형, fine, fined, penalty
  교통사고처리지원금, 형사합의 | 합의금, 합의 + 피해자/사고/형사/사람/상대, 교사처, settlement
  변호사선임, 변호사 | 재판 비용, 소송 비용, 법률 비용, 기소, 구속, lawyer, attorney, legal fee, legal cost | 방어비용
  면허정지, 면허취소 | 면허 + 정지/취소, license/licence + suspen/revo/cancel
  어린이보호구역, 스쿨존 | 민식이, 학교 앞, school zone | 제5조의13
  중대법규위반, 중과실 | 신호위반, 중앙선, 과속, 12대, speeding, red light
  자동차사고부상, 부상등급, 부상치료 | 자부상, 자부치, 전치, 주 진단, 상해등급, 상해급수, injury grade
  과태료, 범칙금 | 딱지, 주차위반, 주정차, 단속 카메라, parking ticket, speeding ticket, traffic ticket
  자기차량손해, 차량손해, 차량수리 | 자차, 내 차/제 차/자동차/차량/범퍼/차 + 수리/고치-/긁-/찌그러/파손/침수/도난, car/vehicle + repair/damage/stolen | 차량사고수리, 수리비용지원금
  긴급출동, 견인 | 렉카, 레커, 방전, 펑크, 타이어, 기름/연료 + 떨어지-, 차 키/열쇠 + 두고/잠기-, 시동 + 안 걸리-, towing, tow, roadside, flat tire
  렌터카, 렌트카, 대차료 | 렌트비, 렌트, rental car, rent a car, car rental | 차량 원동력
  보복운전 | 난폭운전, 위협운전, 차/뒤차/앞차/운전 + 위협/협박/보복/급정거, road rage
  로드킬, 야생동물 | 고라니, 멧돼지, 노루, 동물 + 치-/박-/부딪, roadkill, deer, hit an animal
  대물, 재물 | 가드레일, 전봇대, 신호등, 시설물, 담벼락, guardrail, property damage
  약물 | 마약, 수면제, 약 먹고 + 운전, narcotic, drugged
  포트홀 | 도로 + 파이-/구멍/패이-, pothole
  차량유리 | 앞유리, 차 유리, 뒷유리, 돌빵, windshield, windscreen
  침수차량 | 차/자동차/차량 + 침수/물에 잠기-, car + flood | 침수
  시세하락 | 격락, 중고차 값, 차 값 + 떨어지-, resale value, diminished value, 중고 값, 사고차
  전손, 폐차 | total loss, written off, totaled
  비탑승, 하차 | 차에서 내리-, 내리다가, 주차해 놓-/주차해 둔/세워 둔/세워 놓- + 차, 문콕, 개문, parked
  민사소송 | 민사, civil suit, civil lawsuit
  경찰조사, 불송치, 불기소 | 경찰서, 경찰 + 조사/부르-, 무혐의, police investigation
  6주, 42일 | 육 주, six weeks, 6 weeks
  공탁 | court deposit
  중상해 | 크게 다치게, 중태, seriously injure + someone/pedestrian
  보험료 할증 | 할증, surcharge
  무보험자동차, 무보험 | 상대/상대방/가해자/상대 차 + 보험 안 들-/보험이 없-/보험 없-/책임보험만, 대포차, uninsured + driver/car/motorist
  한정운전, 운전자 한정, 운전할 자 | 친구가/아들이/딸이/아내가/남편이/동생이/다른 사람이/누구나 + 운전/몰-, 운전자 + 범위/추가/나이 제한, named driver, someone else + drive
  다른 자동차 운전, 다른 자동차를 운전 | 남의 차/친구 차/아빠 차/엄마 차/회사 차/빌린 차/다른 차 + 운전/몰-, borrowed car, someone elses car
  자기신체사고, 자동차상해 | 자손, 자상, 단독 사고, 혼자 + 박-/사고 | 자동차사고부상, 교통상해
  사고부담금 | 면책금
  과실상계, 과실비율 | 쌍방, 몇 대 몇, 내 과실, at fault, partly my fault
  부속품, 부분품 | 블박/블랙박스/내비/네비/휠/사이드미러 + 털리-/도난/훔치-/부서지-`;

export const ACCIDENTS: Subject[] = [
  ...subjects('cause', INJURY_TREATMENT, INJURIES),
  ...subjects('outcome', '장해', LASTING_HARM),
  ...subjects('benefit', '사망보험금', INJURY),
  ...subjects('cause', ANY_INJURY, CAUSES),
  ...subjects('cost', '', CRIMES),
  ...subjects('cause', `${ANY_INJURY}, 사망보험금`, EXCLUDED_CAUSES),
  ...subjects('cause', `${TRAFFIC}, ${ANY_INJURY}, 사망보험금`, DRIVING),
  ...subjects('cost', '', DRIVERS_COSTS),
];
