import { subjects, type Subject } from '../notation';

const CIRCUMSTANCES = `
  해외, 국외, 대한민국 이외 | 외국, 미국, 일본, 유럽, 중국, 동남아, 현지, 유학, 이민, 출장, abroad, overseas, foreign, outside korea, another country
  군인, 군복무 | 군대, 입대, military, army`;

const WORDINGS = `
  국내 | 한국, 귀국, in korea, back home
  여행 | 휴가, 관광, travel, trip, vacation, holiday
  운전 | 차 몰-, 차를 몰-, drive, driving
  배우자 | 남편, 아내, 와이프, 신랑, 집사람, spouse, wife, husband
  자녀, 어린이 | 아이, 애, 아기, 애기, 아들, 딸, child, kid, baby, son, daughter, 자식, 손주, 손자, 손녀
  가족, 친족 | 부모, 엄마, 아빠, 어머니, 아버지, 형제, family, parent, relative
  태아 | 뱃속, fetus, unborn
  질병 | 병, 아프-, 질환, illness, disease, sick, ill
  진단 | 걸리-, 판정, diagnos
  파손, 손상 | 깨지-, 망가지-, 고장, 떨어뜨리-, 부서지-, damage, broken, 박살, 찌그러지-, 빠뜨리-
  학교, 유치원, 어린이집 | school, kindergarten, daycare
  장애인 | 장애 등록, 복지카드, 장애가 있는, registered disab
  단체 | 회사 동료, 직원들, 여럿이, group
  간편심사, 간편가입, 일반심사 | 간편, 유병자, simplified
  성별, 여아, 남아 | 딸/아들 + 낳-/이면, gender, girl, boy, 남자애, 여자애, 남자아이, 여자아이
  피해자 | 상대방, 다친 사람, victim
  숙박 | 호텔, 숙소, 호텔비, hotel, accommodation
  식사, 식비 | 밥값, 밥, 간식비, meal, food
  교통비, 운임 | 차비, 택시비, 비행기표, 비행기값, 항공료, 항공권, fare, airfare
  의복, 필수품 | 옷, 속옷, 세면도구, 생필품, clothes, toiletries
  재발급 | 다시 만들-, 새로 만들-, 새로 발급, reissue, replace
  보험기간이 끝, 보험기간 종료, 보험기간이 만료, 받던 중 | 치료 중/입원 중/받는 중/받다가 + 끝나-/만기/만료, 보험/기간 + 끝나-/지나고/만료/만기, after + expire/ends, 만기 + 지나-/후에/뒤에
  1개 또는 1조, 1개당 | 하나당, 한 개당, 개당, 물건당, per item, each item, single item
  1일당, 1일 | 하루, 일당, per day, a day, daily
  연간 | 1년에, 일 년에, 한 해, per year, a year, annual
  보너스, 장기유지 | 오래/년 + 유지 + 더/혜택/얹어, 얹어 주-, bonus
  체증 | 늘어나-, 불어나-, increase over time
  직접 지급 | 피해자/상대방/변호사/병원 + 바로 주-/직접 주-/바로 보내-/바로 입금, pay + directly
  안전운전 | 티맵, 운전 점수, safe driving, driving score
  외관상 | 기스, 흠집, 스크래치, 긁히-, scratch
  수선, 수리 | 고치-, repair, fix
  자연소모 | 낡-, 닳-, 곰팡이, 변색, wear and tear
  직무, 업무 | 알바, 아르바이트, business, job
  연결항공편 | 환승, 경유, connecting, connection, layover
  초과, 이상 계속 | 이틀, 사흘, 하루만, 며칠째부터, 며칠 이상, 첫날부터
  의사의 지시 | 무단 외출, 무단 퇴원, 마음대로 퇴원, against medical advice
  한시적, 한시장해 | 일시적, temporary
  눈, 시력 | eye, vision
  귀 | ear
  척추 | 허리, 목, spine, neck
  팔, 손목, 어깨 | arm, wrist, shoulder
  다리, 무릎, 발목 | leg, knee, ankle
  손가락 | finger, thumb
  발가락 | toe
  안면, 얼굴, 외모 | 이마, face
  보증 | guarantee
  동반인, 동반자 | 일행, 같이 가-, companion
  보상비율 | 몇 프로, 몇 퍼센트, percent
  이미 납입한 보험료 | 낸 돈, 낸 보험료, 부은 돈, 넣은 돈, premiums paid
  통원, 외래 | 병원 가-, 병원에 가-, 정형외과, 내과, 이비인후과, 소아과, 안과 가-
  재해 이외, 해당하지 않는 사유 | 사고 말고, 사고가 아니-, 병으로 + 죽-/사망/돌아가시-, natural causes
  살아있을 때, 종신 | 평생, 죽을 때까지, for life, lifetime
  연금개시 전, 연금개시전 보험기간 | 연금 + 받기 전/시작 전/타기 전/나오기 전, before + annuity/pension
  보증지급, 연금개시 후 | 연금/간병비/돌아가시-/죽- + 받다가/받는 중/타다가, after + annuity/pension
  시간 이상 | 몇 시간, how many hours`;

/** What people ask of an insurer, and a policy rarely says. */
const OUTSIDE = `
  시가총액 | 주가, 주식, 코스피, 비트코인, 코인, 부동산, stock price, share price, stock, bitcoin, crypto
  지급여력비율, 신용등급, 당기순이익 | 매출, 영업이익, 순이익, 실적, 재무, 점유율, solvency, credit rating, revenue, market share
  대표이사 이름 | 대표이사, 사장, 회장, 직원 수, 연봉, 채용, 창립, 설립, ceo, founded, employees
  부지급률, 민원 건수, 손해율 | 거절률, 거절 비율, 승인율, 만족도, 후기, 평판, 리뷰, 가입자 수, 몇 명이나 가입, 판매량, approval rate, denial rate, review, satisfaction, how many people, how many customers
  모집수수료, 판매수수료 | 설계사 + 수당/수수료/커미션/얼마 받/연락처/이름/전화번호, commission
  사은품, 경품 | 이벤트, 캐시백, 쿠폰, 포인트, 마일리지, 기프티콘, 프로모션, 제휴, 라운지, gift, promotion, cashback, coupon, mileage, lounge, loyalty
  영업시간, 운영시간 | 상담 시간, 지점/본사/센터/창구 + 어디/위치/주소/몇 시/주차/가까운/주말, opening hours, office hours, branch, headquarters
  로그인, 비밀번호 | 앱/어플 + 설치/다운/오류/안 되-, 아이디, password, log in, login
  주택담보대출, 신용대출 | 집 담보, 주담대, 전세 대출, mortgage
  날씨 | 오늘/내일/today + 환율/exchange rate, 맛집, 로또, 운세, 레시피, 점심 메뉴, 관광지, 환전, weather, restaurant, recipe, lottery
  비자 발급 | 비자, visa
  면세점 | duty free
  비흡연, 건강체, 우량체 | 담배/금연/운동/걸음 + 할인/깎아/싸-, non smoker, nonsmoker
  블랙박스 할인, 블랙박스 장착, 영상기록장치 장착 | 블랙박스/블박 + 할인, dashcam
  주행거리, 운행거리 | 마일리지 특약, 마일리지 할인, 마일리지 환급, 차/운전 + 적게 타-/덜 타-/조금 타-, low mileage
  주유 할인, 세차 | 기름값, 주유, fuel, car wash
  제휴병원, 협력병원 | 병원/의사 + 잘하는/유명한/가까운/근처/예약/소개, 명의 + 병원, nearest + hospital/vet/clinic
  보험료 예시 | 세/살/남자/여자/남성/여성/한 달/월/매달 + 보험료가 얼마/보험료는 얼마/보험료 얼마, 견적, how much is the premium, how much is the monthly premium, premium for a, quote
  상속세, 증여세 | inheritance tax, gift tax, estate tax
  국민연금, 기초연금, 주택연금 | 공무원연금, national pension, state pension`;

export const SURROUNDINGS: Subject[] = [
  ...subjects('circumstance', '', CIRCUMSTANCES),
  ...subjects('wording', '', WORDINGS),
  ...subjects('outside', '', OUTSIDE),
];
