import { defineCopy } from './defineCopy';

/** The house banners, by the screen that each opens. */
export const ads = defineCopy({
  ko: {
    ReminderForm: '1년에 한 번, 내 보장을 돌아볼 알림을 만들어요',
    Wizard: '질문 8개에 답하면 검색 조건이 만들어져요',
  },
  en: {
    ReminderForm: 'Set a yearly reminder to review your cover',
    Wizard: 'Build a search from 8 short questions',
  },
});
