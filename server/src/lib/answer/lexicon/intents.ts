import { list } from './notation';

/** Cues of a request for an opinion on a product, which the app never gives. */
export const ADVICE_CUES = list(`
  보험/상품/특약/가입/이거/플랜/어떤 거/어떤 걸/뭐/하나만 + 추천해/추천 좀/추천할/추천 부탁, 보험 추천, 상품 추천, 추천해요, 추천하나, 추천하세요, 추천하시, 가성비, 호구, 들 만한, 들 만해, 가입할 만, 살 만한, 너라면, 당신이라면, 어떻게 생각
  가입할까, 들까, 들까요, 살까요, 해지할까, 해약할까, 깰까, 갈아탈까, 유지할까, 말까, 말지
  가입하는 게/드는 게/들어 두는 게/해지하는 게/깨는 게/유지하는 게/갈아타는 게/바꾸는 게/넣는 게/빼는 게 + 좋-/낫-/나을/나은/나아/맞-/유리/이득
  가입하는 것이/해지하는 것이/유지하는 것이 + 좋-/낫-/나을/유리
  가입해야 할까, 들어야 할까, 해지해야 할까, 갈아타야, 가입해도 괜찮, 들어도 괜찮, 가입하면 좋, 들면 좋
  이 보험 가입해야/이 상품 가입해야/이거 가입해야/이 보험 들어야/이거 들어야/이거 사야
  보험 괜찮/상품 괜찮/보험 좋은/상품 좋은/보험 좋아/상품 좋아/보험 어때/상품 어때/이거 어때/이거 괜찮/이거 좋
  좋은 보험/좋은 상품/괜찮은 보험/괜찮은 상품/나쁜 보험/최고의 보험/제일 좋/가장 좋
  보험보다/상품보다/거보다/것보다/적금보다/저축보다/실비보다/중에 뭐/중에 어/중 뭐/중 어/어느 게/어떤 게/뭐가/어디가/어느 쪽/어떤 보험/어느 보험/무슨 보험/어떤 상품 + 좋아/좋은가/좋나/좋을까/낫-/나아/나은/나을/유리한가/유리해/이득
  저한테/나한테/저에게/나에게/제게/내게 + 맞는/맞을까/맞나/적합/필요할까/좋을까, 비싼 편, 싼 편, 저렴한 편, 적당한가
  should i + buy/get this/sign up/join/purchase/choose/pick/switch/keep this/keep it/cancel this/cancel it/cancel my/take this/go with/enrol
  you recommend, recommend me, recommend a, recommend this, it recommended, recommendation, worth it, worth buying, worth the, good deal, good value, value for money, rip off, overpriced
  better than, which is better, which one is better, is it better, the best, right for me, good for me, suit me, suitable for me
  good policy, good insurance, good product, good plan, good choice, good idea, policy good, insurance good, any good, your opinion, do you think, your advice
  가입하면/들면/들어 두면/유지하면 + 이득/손해인/후회할/괜찮을, 가져가는 게/두는 게/사는 게 + 좋-/낫-/나을/나은/나아/맞-
  여자한테/남자한테/부모님한테/부모님께/아이한테/초년생/직장인/주부 + 괜찮은/좋은가/좋을까/필요한가/적합/어때
  would you + buy/get/choose/pick, should i get it, should i take it, should we + buy/get this/choose, do i need this, do i really need, good investment, good fit, this right for, this good for, it good for, is this good, is it good`);

/** Phrases that ask for advice only as the whole question: 특약도 가입해야 하나요 asks for a fact. */
export const BARE_ADVICE_REQUEST =
  /^(꼭|그냥|계속|지금)?((가입|유지|해지)해야|들어야|사야)(하나|해|되나|돼|할까)요?$|^추천.{0,6}$/;

/** A question with none of these, and no topic, may not be about insurance at all. */
export const INSURANCE_CUES = list(`
  보험, 상품, 약관, 계약, 가입, 특약, 담보, 이거, 이것, 이게, 돈, 사고, 병원, 치료, 비용
  policy, insur, product, plan, rider, contract, premium, this, it`);

/** Asks for a benefit of the subject's own, which a wide cover does not amount to. */
export const OWN_BENEFIT_CUES = list(`
  위로금, 축하금, 진단금, 진단비, 특약/담보 + 있-, 따로/별도 + 지원/나오-/보장/있-
  is there + rider/benefit, lump sum + diagnos`);

export const AMOUNT_CUES = list(`
  얼마, 금액, 한도, 액수, 비율, 지급률, 이율, 할인율, 몇 프로, 몇 퍼센트, 전액, 자기부담
  how much, amount, percent, limit, rate, deductible`);

export const PERIOD_CUES = list(`
  언제, 며칠, 몇 일, 몇 년, 몇 달, 몇 개월, 몇 시간, 몇 번, 몇 회, 몇 살, 몇 세, 기간, 기한, 횟수, 최장, 얼마 동안
  when, how long, how soon, how many, how often, deadline, period`);
