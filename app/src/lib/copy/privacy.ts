import { defineCopy } from './defineCopy';

export const privacy = defineCopy({
  ko: {
    title: '개인정보',
    summary: '휴대폰에 남는 것과 서버로 가는 것',
    headline: '계정도, 전화번호도 묻지 않아요',
    phone: {
      title: '이 휴대폰에만 있어요',
      body: '생년월일, 저장한 상품 목록, 알림과 메모, 질문 기록은 이 휴대폰에 저장되고 서버에는 남지 않아요.',
    },
    search: {
      title: '검색할 때',
      body: '나이와 성별을 비롯한 검색 조건만 보내요. 생년월일이나 식별 번호는 붙이지 않고, 서버는 조건을 기록하지 않아요.',
    },
    questions: {
      title: '질문할 때',
      body: '질문과 상품, 그리고 하루 3번을 세기 위한 무작위 설치 번호를 보내요. 서버에는 횟수를 세는 기록만 잠시 남고 질문 내용은 저장하지 않아요. 건강 정보가 담길 수 있어 첫 질문 전에 동의를 받아요.',
    },
    tracking: {
      title: '추적하지 않아요',
      body: '분석 도구나 광고 네트워크를 쓰지 않아요. 광고 자리에는 나란히의 기능만 나와요.',
    },
    links: {
      title: '공시 원문을 열 때',
      body: '공시된 주소를 그대로 열고 아무것도 덧붙이지 않아요. 그 사이트에서는 그곳의 개인정보 처리방침이 적용돼요.',
    },
  },
  en: {
    title: 'Privacy',
    summary: 'What stays here and what is sent',
    headline: 'No account, no phone number',
    phone: {
      title: 'Kept on this phone',
      body: 'Your birth date, saved list, reminders, notes and question history are stored on this phone, not on the server.',
    },
    search: {
      title: 'When you search',
      body: "Only your criteria are sent, including an age and a gender. No birth date or identifier goes with them, and the server doesn't log them.",
    },
    questions: {
      title: 'When you ask a question',
      body: "The question and product are sent with a random install number, which counts your 3 a day. The server keeps that count for a short time and never stores the question. As questions can hold health details, you're asked for consent first.",
    },
    tracking: {
      title: 'No tracking',
      body: "There are no analytics and no ad network. The ad slot shows only Naranhi's own features.",
    },
    links: {
      title: 'When you open a disclosure page',
      body: "The address opens exactly as disclosed, with nothing added. That site's own privacy policy applies there.",
    },
  },
});
