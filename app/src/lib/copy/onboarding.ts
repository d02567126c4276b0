import { defineCopy } from './defineCopy';

export const onboarding = defineCopy({
  ko: {
    title: '조건에 맞는 보험을\n모두, 나란히',
    subtitle: '보험사가 공시한 자료를 그대로 보여 드려요.',
    noRanking: {
      title: '순위도 추천도 없어요',
      body: '조건과 순서는 직접 정해요. 광고와 무관해요.',
    },
    noCalls: {
      title: '영업 전화가 없어요',
      body: '회원가입이 없고, 이름과 전화번호도 묻지 않아요.',
    },
    policy: {
      title: '약관에서 답을 찾아요',
      body: '평소 말로 물으면 조항과 쪽수를 보여 드려요.',
    },
    otherLanguage: 'English',
    next: '다음',
    profileTitle: '매번 입력하지 않게\n기억해 둘까요?',
    profileSubtitle: '비워 둬도 돼요. 설정에서 언제든 바꿀 수 있어요.',
    privacy:
      '생년월일은 이 휴대폰 밖으로 나가지 않아요. 검색할 때는 식별 정보 없이 나이와 성별만 조건으로 보내고, 서버는 이를 기록하지 않아요.',
    start: '시작하기',
  },
  en: {
    title: 'Every policy that matches,\nside by side',
    subtitle: 'Korean insurance products, just as insurers disclose them.',
    noRanking: {
      title: 'No ranking or recommendations',
      body: 'You set the criteria and the order. No ad moves a product up.',
    },
    noCalls: {
      title: 'No sales calls',
      body: 'There is no account, and we never ask for your name or number.',
    },
    policy: {
      title: 'Answers from the policy itself',
      body: 'Ask in everyday words and see the clause and its page.',
    },
    otherLanguage: '한국어',
    next: 'Next',
    profileTitle: 'Save typing on every search?',
    profileSubtitle: 'This is optional. You can change or clear it in Settings.',
    privacy:
      'Your birth date never leaves this phone. A search sends only age and gender as filters, with no identifier, and they are never logged.',
    start: 'Get started',
  },
});
