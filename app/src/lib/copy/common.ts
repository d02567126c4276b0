import { defineCopy } from './defineCopy';

export const common = defineCopy({
  ko: {
    appName: '나란히',
    back: '뒤로',
    close: '닫기',
    cancel: '취소',
    done: '완료',
    save: '저장',
    delete: '삭제',
    undo: '되돌리기',
    retry: '다시 시도',
    loading: '불러오는 중',
    clearField: '{{label}} 지우기',
    tooLong: '{{max}}자까지 쓸 수 있어요',
    writeFailed: '휴대폰에 저장하지 못했어요. 저장 공간을 확인해 주세요.',
    tabs: { Search: '검색', Saved: '저장', Reminders: '알림', Settings: '설정' },
    offline: {
      title: '오프라인이에요',
      message: '연결되면 자동으로 다시 불러와요.',
    },
    error: {
      title: '불러오지 못했어요',
      message: '잠시 뒤에 다시 시도해 주세요.',
    },
    crash: {
      title: '화면에 문제가 생겼어요',
      message: '저장한 상품과 알림은 그대로 있어요.',
    },
  },
  en: {
    appName: 'Naranhi',
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    done: 'Done',
    save: 'Save',
    delete: 'Delete',
    undo: 'Undo',
    retry: 'Retry',
    loading: 'Loading',
    clearField: 'Clear {{label}}',
    tooLong: 'Use {{max}} characters or fewer',
    writeFailed: "Couldn't save to this phone. Check its free space.",
    tabs: { Search: 'Search', Saved: 'Saved', Reminders: 'Reminders', Settings: 'Settings' },
    offline: {
      title: "You're offline",
      message: 'This picks up again once you are connected.',
    },
    error: {
      title: "Couldn't load this",
      message: 'Please try again in a moment.',
    },
    crash: {
      title: 'Something went wrong',
      message: 'Your saved products and reminders are safe.',
    },
  },
});
