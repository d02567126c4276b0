import { subjects, type Subject } from '../notation';
import { LIABILITY, PET } from './covers';

const TRAVEL = `
  휴대품 | 소지품, 물건 + 망가지-/깨지-/파손/도둑/잃어버리-, 짐, 가방, 캐리어, 카메라, 노트북, 태블릿, 아이패드, 에어팟, 이어폰, 시계, 명품, belongings, personal effects, suitcase, camera, laptop, bag, 유모차, 전자기기, 고프로, 기념품, 화장품, 보조배터리, purse, handbag, backpack, tablet, watch, 소매치기, 날치기, pickpocket
  휴대폰, 휴대전화, 이동통신단말기 | 핸드폰, 스마트폰, 폰, 아이폰, 액정, phone, smartphone, iphone | 휴대품
  도난 | 도둑, 소매치기, 훔치-, 털리-, 날치기, 절도, theft, stolen, steal, pickpocket, robbed, burglar, snatch, 들치기, 슬쩍
  분실 | 잃어버리-, 두고 오-, 놓고 오-, 두고 내리-, 놓고 내리-, lost, misplace | 방치
  유가증권, 현금 | 지갑, 상품권, cash, wallet | 통화
  자택 도난 | 빈집, 집 + 도둑/털리-, home + burglar/broken into | 가재
  로밍, 유심 | 와이파이, roaming, sim card
  취소수수료 | 호텔/숙소/항공권/여행 + 위약금, 예약 + 취소/노쇼, cancellation fee | 여행중단, 여행취소
  여권 | passport | 여행증명서
  항공편, 항공기 지연, 결항 | 비행기/항공기/항공/출발/공항/환승/경유/출국 + 늦-/지연/연착/밀리-/딜레이/놓치-/안 뜨-/못 뜨-, 비행기/항공 + 취소/캔슬, 연착, 오버부킹, flight, 공항 + 노숙/하룻밤/발이 묶이-
  수하물, 수화물 | 짐/캐리어/가방 + 늦-/안 오-/안 나오-/지연/도착, 부친 + 짐/캐리어/가방, checked bag, bag/suitcase + late/delay, baggage, luggage, 짐/캐리어 + 다른 나라/다른 공항/사라지-
  여행중단, 여행취소 | 여행 + 중단/취소/못 가-/포기, 조기 귀국, 중도 귀국, 일찍/급히/중간에 + 귀국/돌아오-, trip + cancel/interrupt/cut short, curtail
  구조송환, 특별비용, 수색구조 | 조난, 송환, 유해, 시신, 구조 비용, 헬기, 가족/보호자/부모님 + 현지/오는 비용/와야/오면/데리러/오는 비행기, repatriat, rescue`;

const HOME = `
  화재 | 불이 나-, 불나-, 불에 타-, fire, 불내-, 불을 내-, 불타-, 불붙-, 불이 + 붙-/번지-/옮-, 담뱃불, 산불, 방화, 실화, 전소, 그을음, 그을리-, smoke damage, burn down | 폭발
  누수, 급배수, 수도관 | 물이 새-, 물 새-, 아랫집, 아래층, 배관, 동파, leak, water damage, burst pipe, 수도/보일러/파이프 + 얼-/터지-, 천장 + 젖-/새-, 역류 | 일상생활배상, 일상생활중배상
  가전제품, 고장수리 | 냉장고, 세탁기, 에어컨, 티비, 보일러, appliance
  가재, 가재도구 | 살림, 가구, furniture, household contents | 보험의 목적
  붕괴, 침강 | 무너지-, 산사태, 싱크홀, landslide
  임시거주비, 거주할 수 없 | 임시 거처, temporary housing, 불/화재/집 + 모텔/지낼 곳/잘 곳/못 살게
  보이스피싱, 금융사기, 부정사용 | 카드 + 복제/도용, 사기 당하-, 피싱, 스미싱, 해킹, 중고거래, phishing, scam, hack, cyber
  전세보증금, 임대차보증금 | 전세, 월세, rental deposit
  폭발, 파열 | 가스/부탄/압력솥/배터리 + 터지-, explosion, explode
  소방손해, 피난손해 | 소방차, 소방관, 불 끄-, 스프링클러, firefight, sprinkler
  잔존물 제거, 해체비용 | 철거, 폐기물, 잔해, 탄 거/불탄/쓰레기 + 치우-, debris, demolition
  전기적 사고, 전기위험, 전기손해 | 누전, 합선, 과전압, 차단기, short circuit, power surge
  귀금속, 귀중품, 보석, 골동품 | 반지, 목걸이, 귀걸이, 패물, 금붙이, 예물, 다이아, 미술품, jewelry, jewellery, valuables, antique | 휴대품
  유리손해, 판유리 | 창문, 유리창, 새시, 샷시, window
  임차자배상, 임차한 | 세입자, 집주인, 세 들어, tenant, landlord | 임대인배상
  점포휴업, 휴업손해 | 가게/장사 + 못 열-/못 하-/문 닫-, business interruption
  우박, 대설, 강풍 | 눈 + 무너지-, 바람 + 날아가-, hail | 풍수재`;

const HARM_TO_OTHERS = `
  배상책임 | 배상, 일배책, 물어주-, 물어 달라, 물어내-, 변상, liabilit, liable, third party
  타인의 재물, 재물손해, 대물, 다른 사람의 재물 | 남의/친구/다른 사람/호텔/숙소/가게/이웃 + 망가뜨리-/깨뜨리-/부수-/파손/고장 내-/깨-/뜯-/긁-/더럽히-/쏟-/태우-, someone/other people/hotel + property/damage/break/broke, 옆집/이웃집/옆 가게 + 번지-/옮-/태우-, 에어비앤비/식당/매장/미술관/박물관/전시/진열 + 깨뜨리-/부수-/망가뜨리-/쏟-, shop/museum/neighbo + broke/break/damage
  타인의 신체, 대인 | 남을/사람/친구를/행인/이웃/손님/택배 + 다치게/물었/물면/물어서/물어 버리-/할퀴-/넘어뜨리-/때리-, 다른 개/다른 강아지/남의/옆집 + 물었/물면/물어서, bites, bit, injure/hurt + someone`;

const PETS = `
  반려동물, 반려견, 반려묘 | 강아지, 고양이, 애완, 댕댕이, 냥이, 펫, 우리 개, 개가, 애견, pet, dog, cat, puppy, kitten
  동물병원, 수의사 | vet, veterinar, animal hospital`;

const PET_CARE = `
  슬개골, 슬관절, 고관절 | 쓸개골, 무릎 + 빠지-/탈구, patella, hip dysplasia
  중성화, 거세, 불임수술 | 땅콩 + 떼-/수술, neuter, spay | 불임
  심장사상충, 기생충 | 구충, 진드기, 벼룩, heartworm, flea, tick, parasite, deworm | 필라리아
  이물제거, 이물 | 삼키-, 주워 먹-, swallow, foreign body, foreign object
  광견병, 파보, 디스템퍼 | 켄넬코프, rabies, parvo, distemper
  안락사 | euthan, put down, put to sleep
  사료, 처방식 | 간식, pet food, prescription diet | 식이요법, 음식물
  목욕, 약욕 | 샴푸, 발톱, 귀 청소, 항문낭, grooming, bath, nail
  마이크로칩, 동물등록 | 내장칩, microchip
  훈련, 행동교정 | 분리불안, 짖-, training, behavio | 문제행동, 카운슬링
  잔존유치, 잠복고환 | retained teeth, cryptorchid
  교배, 번식 | 새끼, breeding
  아포퀠 | apoquel
  맹견 | 도사견, 핏불, 로트와일러, pit bull, dangerous breed`;

/** A cover for a pet's treatment does not include these. */
const PET_EXPENSES = `
  위탁비용, 반려동물호텔, 보관 비용 | 애견호텔, 펫호텔, 펫시터, 강아지 유치원, 애견 유치원, 맡기-, boarding, kennel, pet sitter
  양도, 입양 | 분양, 파양, 다른 사람/지인/친척/친구한테 + 보내-/넘기-, 주인 + 바뀌-, rehome, adopt, new owner
  유실 | 강아지/고양이/반려견 + 잃어버리-/실종/가출, lost/missing + dog/pet/cat`;

export const BELONGINGS: Subject[] = [
  ...subjects('cost', '', TRAVEL),
  ...subjects('cost', '', HOME),
  ...subjects('cost', LIABILITY, HARM_TO_OTHERS),
  ...subjects('insured', '', PETS),
  ...subjects('cost', PET, PET_CARE),
  ...subjects('cost', '', PET_EXPENSES),
];
