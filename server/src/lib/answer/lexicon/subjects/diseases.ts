import { subjects, type Subject } from '../notation';
import { ANY_ILLNESS, CANCER, MEDICAL_BILLS } from './covers';

const CANCERS = `
  암, 일반암, 암진단, 암보장, 악성신생물 | 암치료, 암수술, 암입원, 암환자, 암걸, 암같, 암세포, 암이래, 암이라, 암판정, 암때문, 암생기-, 악성종양, cancer, malignan, carcinoma
  갑상선암, 갑상샘암, 갑상선의 악성신생물 | 갑상선 + 암, 갑성선암, thyroid cancer | 유사암, 소액암
  기타피부암, 피부암 | 흑색종, 기저세포암, skin cancer, melanoma | 유사암
  제자리암, 상피내암 | 0기암, 0기, 영기암, in situ, stage 0 | 유사암
  경계성종양 | 경계성, borderline | 유사암, 행동양식 불명
  대장점막내암, 점막내암 | 점막 + 암/대장, intramucosal | 유사암, 제자리암
  유사암, 소액암 | 작은 암, 가벼운 암, 초기암, minor cancer, early stage cancer | 갑상선암, 제자리암, 기타피부암
  고액암, 고액치료비암 | 비싼 암, high cost cancer | 특정암
  유방암, 유방의 악성신생물 | breast cancer | 여성특정암
  전립선암, 전립선의 악성신생물 | 전립샘암, prostate cancer | 생식기암, 남성특정암
  위암, 위의 악성신생물 | stomach cancer, gastric cancer | 소화기관의 악성신생물
  대장암, 결장의 악성신생물 | 직장암, 결장암, colon cancer, colorectal, bowel cancer | 소화기관의 악성신생물
  간암, 췌장암, 식도암, 담낭암, 담도암 | liver cancer, pancreatic cancer | 소화기관의 악성신생물
  폐암, 폐의 악성신생물 | 후두암, lung cancer | 흉곽내 기관의 악성신생물
  자궁암, 자궁경부암, 난소암 | 자궁내막암, cervical cancer, ovarian cancer, uterine cancer | 생식기암, 여성생식기관의 악성신생물
  방광암, 신장암 | bladder cancer, kidney cancer | 요로의 악성신생물
  백혈병, 림프종, 혈액암 | 골수암, 임파선암, 골수종, leukemia, leukaemia, lymphoma, blood cancer | 조혈, 고액암, 소아암
  뇌암, 뇌종양 | brain tumor, brain tumour, brain cancer | 중추신경계통, 고액암
  소아암 | childhood cancer | 백혈병
  전이암, 재진단암, 재발암, 이차성 | 전이, 암 + 재발/퍼지-/번지-, 두 번째 암, metasta, cancer + spread/recur/comes back, 퍼지-/옮- + 임파선/림프절/다른 장기 | 원발부위, 원발암`;

const CANCER_CARE = `
  항암약물, 항암 | 항암제, 항암치료, 화학요법, 키모, chemo | 암의 직접적인 치료
  항암방사선, 방사선치료 | radiotherapy, radiation therapy, radiation treatment | 방사선
  표적항암, 면역항암 | 표적치료, 면역치료, 키트루다, 카티, targeted therapy, immunotherapy | 항암약물
  양성자, 중입자 | proton, heavy ion | 항암방사선
  조혈모세포이식, 골수이식 | bone marrow, stem cell transplant | 장기이식
  호스피스, 완화의료 | 말기암, hospice, palliative | 말기`;

const ILLNESSES = `
  뇌졸중 | 뇌졸증, 중풍, 풍, stroke | 뇌혈관질환, 뇌출혈, 뇌경색
  뇌출혈, 뇌내출혈, 거미막하출혈 | 뇌일혈, 지주막하, 뇌 + 터지-, brain hemorrhage, brain haemorrhage, cerebral hemorrhage, brain bleed | 뇌졸중, 뇌혈관질환
  뇌경색 | 뇌 + 막히-, cerebral infarction | 뇌졸중, 뇌혈관질환
  뇌혈관질환, 뇌혈관 | 뇌동맥류, 모야모야, aneurysm, cerebrovascular | 뇌졸중, 뇌출혈
  급성심근경색, 심근경색 | 심장마비, 심근겅색, heart attack, myocardial | 허혈성심장질환, 허혈심장질환
  허혈성심장질환, 허혈심장질환, 협심증 | 관상동맥, angina, ischemic, ischaemic, coronary | 심장질환, 심근경색
  심장질환, 심혈관질환, 부정맥, 심부전 | 심장병, 심방세동, 판막, heart disease, heart failure, arrhythmia | 허혈성심장질환, 심근경색
  고혈압 | 혈압, hypertension, blood pressure
  당뇨 | 혈당, 인슐린, diabet, insulin
  고지혈증, 이상지질혈증 | 콜레스테롤, cholesterol
  감기, 상기도감염 | 몸살, 열이 나-, 고열, common cold, a cold, fever, 열나- | 호흡기질환, 호흡기계, 호흡계통
  독감, 인플루엔자 | 타미플루, flu, influenza | 감염병
  폐렴 | pneumonia | 호흡기질환, 호흡기계, 호흡계통
  코로나 | covid, corona | 감염병, 전염병
  감염병, 전염병 | 메르스, 사스, 콜레라, 장티푸스, 홍역, 말라리아, 뎅기, infectious, epidemic, pandemic, malaria
  결핵 | tuberculosis | 감염병
  수족구, 수두 | hand foot, chickenpox | 감염병
  에이즈, hiv | 후천성면역결핍, aids
  천식, 기관지염 | asthma, bronchitis | 환경성질환, 호흡기질환, 호흡기계, 호흡계통
  아토피 | atopy, atopic, eczema | 환경성질환, 피부질환, 피부병
  비염, 축농증, 부비동염 | rhinitis, sinusitis | 환경성질환
  알레르기, 아나필락시스 | 알러지, 두드러기, allerg, anaphyla | 환경성질환
  중이염, 외이염 | 귓병, 귀 + 염증, ear infection
  편도염, 편도 | tonsil
  식중독 | 배탈, 상한 음식, 잘못 먹-, food poisoning | 장염
  장염, 위염, 위궤양 | 설사, 복통, 구토, 역류성, 배가 아프-, gastritis, enteritis, ulcer, diarrh, stomach ache
  충수염, 맹장 | appendicitis, appendix, appendectomy
  탈장, 허니아 | hernia
  치핵, 치질, 항문질환 | 치루, 치열, hemorrhoid, haemorrhoid, piles | 직장 또는 항문
  용종, 폴립, 양성종양, 양성신생물 | 물혹, 혹, 낭종, 선종, 결절, polyp, benign, cyst
  간염, 간경화, 간경변, 간질환 | 지방간, hepatitis, cirrhosis, liver disease
  신부전, 투석 | 콩팥, 신장병, kidney failure, renal, dialysis | 신장질환
  결석, 담석 | kidney stone, gallstone | 비뇨
  요실금 | incontinence | 비뇨기계
  방광염, 전립선비대 | 요로감염, cystitis, urinary | 비뇨
  자궁근종, 자궁내막증 | 난소낭종, fibroid, endometriosis | 여성생식기, 부인과
  갑상선질환, 갑상선기능 | 갑상선염, hypothyroid, hyperthyroid
  추간판탈출증, 추간판, 디스크 | 허리 + 아프-, 협착증, herniated, slipped disc, back pain | 척추
  관절염 | 류마티스, 오십견, 퇴행성, arthritis | 관절
  질병으로 인하여, 질병 또는 | 토하-, 기침, 쓰러지-, 절뚝, 가렵, 가려워, 염증, 통증, 발작, 혈변, 어지럽, 몸이 안 좋, vomit, cough, pain, collapse
  췌장염, 쿠싱 | pancreatitis, cushing
  통풍 | gout
  하지정맥류, 정맥류 | varicose
  이명, 어지럼증, 편두통 | 이석증, 두통, tinnitus, vertigo, migraine, headache
  고산병 | altitude sickness
  결막염, 각막염 | 눈병, 다래끼, eye infection | 안과
  골다공증 | osteoporosis
  대상포진 | shingles
  백내장 | 다초점, cataract | 안과
  녹내장, 황반변성, 망막 | glaucoma, macular, retina | 안과
  뇌전증, 간질 | 경련, epilepsy, convulsion
  파킨슨, 루게릭 | parkinson | 노인성질병
  희귀질환, 난치성, 희귀난치 | 희귀병, 난치병, rare disease | 산정특례
  가와사키, 류마티스열 | kawasaki
  우울증, 정신질환, 정신 및 행동장애, 정신과 | 공황, 불안장애, 조현병, 조울증, 불면증, 심리상담, 정신건강, depress, mental, psychiatr, anxiety, panic, counseling | 정신장애
  adhd, 자폐, 발달장애 | 발달지연, 언어치료, 놀이치료, 주의력결핍, autis, developmental, speech therapy | 행동장애, 정신장애, 정신질환
  비만 | 다이어트, 살 빼-, 위고비, 삭센다, 지방흡입, obes, weight loss | 외모개선
  탈모 | 머리 + 빠지-, 모발이식, hair loss, bald, hair transplant
  여드름, 주근깨, 사마귀, 피부질환 | 점 빼-, 기미, 무좀, 피부과, 피부염, 피부병, acne, wart, mole, freckle, dermat, skin
  코골이, 수면무호흡 | 코 고는, snoring, sleep apnea | 코골음
  발기부전, 성병 | erectile, sexually transmitted
  성조숙증, 성장호르몬 | 키 크는, 성장 주사, precocious, growth hormone | 성장촉진, 호르몬 투여
  열사병, 일사병, 온열질환, 동상 | 더위 먹-, heatstroke, heat stroke, frostbite`;

const OLD_AGE = `
  치매 | 알츠하이머, 노망, 기억력, 인지장애, dementia, alzheimer | 인지기능
  경도치매, 경증치매, 경도이상치매 | 가벼운 치매, 초기 치매, 치매 초기, mild dementia, 경도인지장애, 건망증, 깜빡깜빡 | cdr
  중증치매, 중등도치매 | 심한 치매, severe dementia | cdr
  장기요양 | 요양등급, 요양원, 재가급여, 시설급여, 방문요양, 주간보호, long term care, nursing home, 데이케어, 노치원, 주야간보호, 복지용구, 등급 + 요양/공단, day care centre
  간병인, 간병 | 간호간병, 요양보호사, 돌봐 주-, caregiver, carer, nursing care`;

const BIRTH = `
  임신, 출산 | 분만, 산모, 임산부, 애 낳-, 아기 낳-, 아이 낳-, 입덧, pregnan, childbirth, maternity, give birth, giving birth | 산후기
  제왕절개 | 제왕, cesarean, caesarean, c section | 출산
  유산, 사산 | 아기/아이/애기/태아 + 잃-/잘못되-/떠나보내-, miscarr, stillbirth | 임신
  임신중독증, 전자간, 임신성 당뇨 | preeclampsia, gestational | 임신
  불임, 난임, 인공수정, 보조생식술 | 시험관, 체외수정, 난자 냉동, infertil, fertility, ivf
  산후조리 | 조리원, 산후도우미, postpartum care, postnatal care | 산후기
  선천이상, 선천성, 선천기형, 선천적 | 기형, 태어날 때부터, 타고나-, 구순구개열, 언청이, 다운증후군, 다지증, congenital, birth defect, 설소대, 심장 + 구멍, 사경
  저체중, 미숙아, 조산, 보육기 | 이른둥이, 인큐베이터, 일찍 태어나-, 작게 태어나-, premature, preterm, incubator, low birth weight, 조기 출산, 칠삭둥이, 니큐, nicu | 주산기
  신생아, 주산기, 출생전후기 | 황달, 갓난, 갓 태어나-, 태어나자마자, newborn, neonatal, jaundice
  양수검사, 기형아검사, 산전검사 | 니프티, prenatal
  유전성, 유전적 | 유전병, 유전 질환, hereditary, genetic disease | 선천`;

export const DISEASES: Subject[] = [
  ...subjects('cause', `${CANCER}, ${MEDICAL_BILLS}`, CANCERS),
  ...subjects('cost', `암치료, 암주요치료, ${MEDICAL_BILLS}`, CANCER_CARE),
  ...subjects('cause', ANY_ILLNESS, ILLNESSES),
  ...subjects('cost', '', OLD_AGE),
  ...subjects('cause', '', BIRTH),
];
