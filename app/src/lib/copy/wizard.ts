import { defineCopy } from './defineCopy';

export const wizard = defineCopy({
  ko: {
    progress: '질문 {{total}}개 중 {{step}}번째',
    back: '이전',
    skip: '건너뛰기',
    next: '다음',
    change: '{{answer}}, 답 바꾸기',
    soFar: '지금까지 {{count, number}}개 상품',
    steps: {
      age: {
        title: '보험이 필요한 분은\n몇 살인가요?',
        hint: '가족의 나이를 넣어도 내 프로필은 바뀌지 않아요. 갓난아기는 0세예요.',
      },
      gender: { title: '성별을\n알려 주세요', hint: '같은 상품도 성별에 따라 보험료가 달라요.' },
      worry: { title: '어떤 일이\n가장 걱정되세요?', hint: '여러 개를 골라도 돼요.' },
      specifics: {
        title: '꼭 보고 싶은\n보장이 있나요?',
        hint: '고른 보장 중 하나라도 있는 상품을 찾아요.',
      },
      renewal: {
        title: '보험료가 바뀌어도\n괜찮으세요?',
        hint: '갱신형의 보험료는 첫 보험료로 보여 드려요.',
      },
      payment: {
        title: '몇 년 동안\n나눠 낼까요?',
        hint: '길게 나눌수록 대개 월 보험료는 줄고 모두 내는 돈은 늘어요. 이 기간이 없는 상품도 목록에 나와요.',
      },
      budget: {
        title: '한 달에 얼마까지\n낼 수 있나요?',
        hint: '공시된 예시 보험료가 기준이에요. 실제 보험료는 직업과 건강에 따라 달라요.',
      },
      insurers: {
        title: '보고 싶은\n보험사가 있나요?',
        hint: '가나다순이에요. 여러 곳을 골라도 돼요.',
      },
    },
    renewal: {
      both: '둘 다 볼게요',
      nonRenewable: '납입이 끝날 때까지 보험료가 같아요',
      renewable: '갱신할 때마다 보험료를 다시 계산해요. 대개 나이가 들수록 올라요',
      any: '두 가지를 한 목록에서 봐요',
    },
    payment: {
      until: '{{age}}세까지 매달, 모두 {{months}}번 내요',
      any: '상관없어요',
      anyHint: '공시된 가장 짧은 기간의 보험료를 봐요',
    },
  },
  en: {
    progress: 'Question {{step}} of {{total}}',
    back: 'Back',
    skip: 'Skip',
    next: 'Next',
    change: '{{answer}}, change this answer',
    soFar: '{{count, number}} products so far',
    soFar_one: '1 product so far',
    steps: {
      age: {
        title: 'How old is the person to be insured?',
        hint: "Entering a relative's age leaves your profile as it is. A newborn is 0.",
      },
      gender: {
        title: 'And their gender?',
        hint: 'The same product is priced differently by gender.',
      },
      worry: { title: 'What worries you most?', hint: 'You can choose more than one.' },
      specifics: {
        title: 'Any coverage in particular?',
        hint: 'A product needs only one of those you choose.',
      },
      renewal: {
        title: 'Is it all right if the premium changes?',
        hint: 'For a renewable product, we show the first premium.',
      },
      payment: {
        title: 'Over how many years would you pay?',
        hint: 'Paying for longer usually costs less a month and more in all. Products without this period are still listed.',
      },
      budget: {
        title: 'How much can you pay each month?',
        hint: 'This is compared with disclosed example premiums. Yours will depend on your job and health.',
      },
      insurers: {
        title: 'Any insurers in mind?',
        hint: 'In Korean alphabetical order. You can choose several.',
      },
    },
    renewal: {
      both: 'Show both',
      nonRenewable: 'The premium stays the same until you finish paying',
      renewable: 'The premium is worked out again at each renewal, and usually rises with age',
      any: 'See both kinds in one list',
    },
    payment: {
      until: '{{months}} monthly payments, until age {{age}}',
      any: 'No preference',
      anyHint: 'See the premium for the shortest period disclosed',
    },
  },
});
