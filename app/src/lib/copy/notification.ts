// Shown on the lock screen, so it names neither the product nor the note.

export const ko = {
  channel: '점검 알림',
  title: '다시 살펴볼 시간이에요',
  body: '만들어 둔 알림이 있어요. 눌러서 확인하세요.',
};

export const en: typeof ko = {
  channel: 'Review reminders',
  title: 'Time for a review',
  body: 'A reminder you set is due. Tap to open it.',
};
