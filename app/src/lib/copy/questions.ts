import { defineCopy } from './defineCopy';

export const questions = defineCopy({
  ko: {
    title: '약관에 질문하기',
    remaining: '오늘 {{remaining}}/{{total}} 남음',
    spent: '오늘 질문을 모두 썼어요',
    resets: '자정(한국 시간)에 다시 채워져요',
    quotaFailed: '남은 질문 수를 확인하지 못했어요.',
    offline: '연결되면 다시 질문할 수 있어요.',
    intro: {
      title: '약관에서 답을 찾아 드려요',
      message:
        '평소 쓰는 말로 물어보세요. 이 상품의 약관에서만 찾고, 몇 쪽에 있는지 함께 알려 드려요. 하루 {{total}}번 무료예요.',
      examples: '이렇게 물어볼 수 있어요',
    },
    examples: {
      cancer: '암 보장은 언제부터 시작되나요?',
      brainHeart: '뇌출혈 진단은 어떻게 확정하나요?',
      medical: '통원 치료비는 얼마까지 나오나요?',
      hospital: '입원하면 보험금이 나오나요?',
      accident: '사고로 장해가 남으면 보험금이 나오나요?',
      care: '치매로 직접 청구할 수 없으면 어떻게 하나요?',
      death: '사망보험금은 어떤 경우에 나오나요?',
      dental: '치과 치료 보장은 언제부터 시작되나요?',
      child: '아이 보장은 언제부터 시작되나요?',
      exclusions: '보험금을 받지 못하는 경우는 언제인가요?',
      renewal: '갱신할 때 보험료는 어떻게 바뀌나요?',
      surrender: '중간에 해지하면 돌려받는 돈이 있나요?',
    },
    input: { label: '질문', placeholder: '궁금한 점을 물어보세요', send: '질문 보내기' },
    consent: {
      title: '질문하기 전에 확인해 주세요',
      sent: '질문은 답을 찾기 위해 나란히 서버로 보내요. 답한 뒤 바로 버리고, 저장하거나 기록하지 않아요. 대화는 이 휴대폰에만 남아요.',
      health:
        '질문에 쓴 건강 정보는 민감정보예요. 답을 찾는 데에만 쓰니, 이름이나 주민등록번호는 쓰지 마세요.',
      count: '하루 질문 수를 세려고 무작위로 만든 설치 번호를 함께 보내요.',
      generated:
        '답은 약관을 그대로 옮기거나 AI가 약관을 바탕으로 써요. AI가 쓴 답에는 그렇다고 표시하고, 틀릴 수 있어요.',
      optional: '동의하지 않아도 약관 보기와 조항 찾기는 쓸 수 있어요.',
      agree: '동의하고 질문하기',
      decline: '동의하지 않음',
    },
    answer: {
      pending: '약관에서 찾고 있어요',
      quoted: '약관에서 찾은 내용',
      generated: 'AI가 약관을 바탕으로 쓴 답',
      notFound: '약관에서 이 내용을 찾지 못했어요.',
      notFoundHint:
        '보장되지 않는다는 뜻은 아니에요. 약관이 다른 말을 쓸 수 있으니 직접 찾아보거나 보험사에 확인하세요.',
      declined: '가입할지, 어느 상품이 나은지는 답하지 않아요.',
      declinedHint: '무엇을 보장하고 무엇을 빼는지처럼 약관에 적힌 내용을 물어보세요.',
      outdated: '이 답 뒤에 약관이 바뀌었어요. 내용과 쪽 번호가 다를 수 있어요.',
      notice: '참고용 정보예요. 보험금 지급 여부는 보험사에 확인하세요.',
    },
    failure: {
      title: '답을 받지 못했어요',
      free: '질문 횟수는 줄지 않았어요.',
      interrupted: '답이 오기 전에 끊겼어요. 다시 시도해도 오늘 횟수는 한 번만 줄어요.',
      rateLimited: '요청이 몰리고 있어요. 질문 횟수는 그대로이니 잠시 뒤에 다시 시도해 주세요.',
      quotaSpent: '그날의 질문을 모두 쓴 뒤에 보낸 질문이에요.',
      noPolicy: '이 상품의 약관을 지금은 읽을 수 없어요. 질문 횟수는 줄지 않았어요.',
    },
    search: { label: '약관에서 직접 찾기', free: '횟수 제한 없음' },
  },
  en: {
    title: 'Ask the policy',
    remaining: '{{remaining}}/{{total}} left today',
    spent: "You have used today's questions",
    resets: 'Resets at midnight (KST)',
    quotaFailed: "Couldn't check how many questions are left.",
    offline: 'You can ask again once you are connected.',
    intro: {
      title: 'Answers from the policy itself',
      message:
        "Ask in everyday words. Answers come only from this product's policy, with the page they are on. {{total}} free questions a day.",
      examples: 'You could ask',
    },
    examples: {
      cancer: 'When does cancer cover start?',
      brainHeart: 'How is a brain haemorrhage diagnosis confirmed?',
      medical: 'How much is paid for outpatient treatment?',
      hospital: 'Is a hospital stay covered?',
      accident: 'Is a disability after an accident covered?',
      care: 'Who can claim for me if I have dementia?',
      death: 'When is the death benefit paid?',
      dental: 'When does dental cover start?',
      child: "When does my child's cover start?",
      exclusions: 'What is excluded?',
      renewal: 'How does the premium change at renewal?',
      surrender: 'Do I get money back if I cancel early?',
    },
    input: { label: 'Question', placeholder: 'Ask a question', send: 'Send question' },
    consent: {
      title: 'Before you ask',
      sent: "Your question goes to Naranhi's server to be answered. It is then discarded, never stored or logged. The conversation stays on this phone.",
      health:
        'Health details in a question are sensitive data, used only to find the answer. Leave out names and ID numbers.',
      count: "A random install number goes with it, to count the day's questions.",
      generated:
        'An answer either quotes the policy or is written from it by AI. AI-written answers are labelled, and can be wrong.',
      optional: 'You can read and search the policy without agreeing.',
      agree: 'Agree and ask',
      decline: "Don't agree",
    },
    answer: {
      pending: 'Looking through the policy',
      quoted: 'Quoted from the policy',
      generated: 'Written by AI from the policy',
      notFound: "The policy documents don't cover this.",
      notFoundHint:
        'This does not mean you are not insured. The policy may use other words, so search it yourself or check with the insurer.',
      declined: "We don't say whether to buy, or which product to choose.",
      declinedHint:
        'Ask about what the policy says, such as what it pays for and what it excludes.',
      outdated: 'The policy has changed since this answer. Its wording and pages may differ.',
      notice: 'For information only. Check with the insurer whether a claim will be paid.',
    },
    failure: {
      title: "Couldn't get an answer",
      free: 'This did not use up a question.',
      interrupted:
        'It was cut off before the answer came. With retries, it still counts once today.',
      rateLimited: 'Too many requests just now. No question was used, so try again in a moment.',
      quotaSpent: "It was sent after that day's questions were used up.",
      noPolicy: "This product's policy can't be read right now. No question was used.",
    },
    search: { label: 'Search the policy yourself', free: 'No limit' },
  },
});
