import { list } from './notation';

/** Words that say nothing of what a question is about. */
export const FILLERS = new Set(
  list(`
  보험, 상품, 약관, 계약, 가입, 가입자, 보험사, 회사, 보험회사, 경우, 내용, 관련, 대해, 대한, 대해서, 질문, 여부, 정도
  이거, 이것, 이건, 이게, 이걸, 그거, 그것, 그건, 여기, 거기, 이런, 그런, 저희, 우리, 제가, 내가, 저는, 나는, 저도, 본인
  혹시, 만약, 만약에, 그냥, 그럼, 그러면, 근데, 그런데, 그리고, 또는, 아니면, 정말, 진짜, 너무, 많이, 조금, 정확히, 따로
  어떻게, 어떤, 어느, 어디, 어디서, 언제, 얼마, 얼마나, 무엇, 무슨, 뭐가, 뭐를, 누가, 누구, 며칠, 몇개, 나중, 지금, 요즘
  갑자기, 이번, 아직, 계속, 다시, 같이, 같은, 모두, 전부, 가능, 궁금, 설명, 알려, 주세요, 있는, 없는, 하는, 되는, 받는, 받을
  받은, 있을, 중에, 후에, 전에, 때문, 때는, 때도, 동안, 돈이, 돈을, 돈은, 돈도, 안녕하세요, 감사합니다, 비용, 조건, 종류, 항목, 사항
  거기서, 여기서, 자꾸, 결국, 바로, 잠깐, 한번, 그동안, 아예, 별로, 전혀, 완전, 아무, 아무것, 어제, 오늘, 내일, 작년, 올해
  이틀, 사흘, 일주일, 이번달, 지난달, 사람, 방법, 사유, 요건, 대상, 해당, 기간, 그때, 이럴때, 몇일, 한푼, 똑같이, 그대로, 실수
  다른, 남은, 일찍, 늦게, 얼른, 빨리, 날짜, 전액, 공짜, 무료, 일부, 매년, 매달, 평소, 원래, 하필, 살짝, 심하게, 엄청, 최소, 최대한
  아침, 점심, 저녁, 새벽, 주말, 어젯밤, 지난주, 다음날, 하룻밤, 한참, 예전, 옛날, 최근, 처음, 첫날, 마지막, 도중, 중간
  친구, 지인, 동생, 언니, 오빠, 누나, 할머니, 할아버지, 시어머니, 장모님, 동네, 식당, 카페, 마트, 공원, 놀이터, 화장실, 길거리
  문제, 걱정, 상황, 얘기, 이야기, 생각, 느낌, 이유, 상태, 확인, 필요, 뭐뭐, 얼마씩, 얼마쯤, 얼마정도, 어디까지, 어느정도
  내년, 담달, 다음달, 엊그제, 그저께, 봄철, 여름, 가을, 겨울, 혼자, 우리집, 저희집, 한꺼번, 원래대, 뒤에야, 이제, 방금, 벌써, 미리
  한달, 두달, 석달, 반년, 일년, 하루, 나흘, 닷새, 열흘, 보름, 두개, 두가지, 여러, 하나, 기준, 전부터
  어케, 어떡, 도대체, 대체, 대충, 일단, 무조건, 제대로, 함께, 서로, 직접, 오래, 자주, 가끔, 항상, 절대, 특히, 역시, 이미, 아직도
  the, an, is, are, was, were, be, been, am, do, does, did, have, has, had, can, could, will, would, may, must
  should, shall, my, me, we, our, you, your, it, its, this, that, these, those, they, them, there, here, if, or
  and, but, not, no, of, to, in, on, at, by, for, from, with, about, as, into, under, after, before, while, during
  what, whats, when, where, which, who, why, how, much, many, any, some, all, get, got, need, want, know, tell
  please, policy, insurance, insurer, plan, product, contract, company, case, cases, happen, happens, still, also
  money, cost, costs, out, up, so, than, then, dont, doesnt, anything, things, kind, kinds, exactly, main
  im, ive, his, her, their, just, now, ago, last, next, week, weeks, month, months, year, years, day, days, time, one, two
  back, own, other, another, someone, something, take, make, give, go, going, buy, bought, use, used, able, possible, within
  really, actually, ever, even, only, too, very, more, over, off, because, gets, getting, being, per, without`),
);

/** Nouns, or English stems, that every policy uses and that therefore identify no clause. */
export const COMMON_NOUNS = new Set(
  list(`
  보험금, 사망보험금, 보장, 보상, 지급, 특약, 담보, 손해, 사고, 치료, 병원, 혜택, 지원
  cover, coverag, benefit, pay, paid, payout, loss, treatment, condition`),
);

/** Parts of cues that suggest no topic on their own. */
export const STOP_WORDS = new Set(
  list(`
  하-, 했, 해, 되-, 도 되-, 주-, 해 주-, 받-, 가-, 타-, 내-, 없-, 잃-, 나오-, 싶, 않, 수 있, 할 수, 받을 수, 하면, 해도, 가능
  뭐, 뭘, 무엇, 무슨, 어떤, 어떻게, 어디, 몇, 얼마, 언제, 년, 돈, 보험, 보장, 보상, 보험금, 어린, 법, 살, 약, 병, 차, 집, 질문, 먹-
  what, how, who, when, not, no, dont, pay, cover, covered, how much, policy, insurance`),
);
