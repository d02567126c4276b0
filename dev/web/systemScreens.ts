import type { NotificationPermission } from '@naranhi/app/src/lib/ports/notifications';
import { element } from './dom';
import { switches } from './switches';

// Stand-ins for the screens that a phone's system puts over the app.

const WORDS = {
  ko: {
    prompt: '‘나란히’에서 알림을 보내도록 허용할까요?',
    settings: '시스템 설정: 나란히 알림',
    allow: '허용',
    deny: '허용 안 함',
    share: '공유',
    copy: '복사',
    close: '닫기',
  },
  en: {
    prompt: 'Allow Naranhi to send you notifications?',
    settings: 'System settings: Naranhi notifications',
    allow: 'Allow',
    deny: "Don't allow",
    share: 'Share',
    copy: 'Copy',
    close: 'Close',
  },
};

const words = (): typeof WORDS.ko => WORDS[document.documentElement.lang === 'en' ? 'en' : 'ko'];

/** Resolves to the chosen button's label, or to '' if the dialog is dismissed. */
function choose(title: string, labels: string[], text = ''): Promise<string> {
  const buttons = labels.map((value) => element('button', { value }, value));
  const dialog = element(
    'dialog',
    { className: 'system-dialog', ariaLabel: title },
    element('h2', {}, title),
    element('p', {}, text),
    element('form', { method: 'dialog' }, ...buttons),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

async function choosePermission(title: string): Promise<void> {
  const { allow, deny } = words();
  const choice = await choose(title, [deny, allow]);
  if (choice) switches.permission.set(choice === allow ? 'granted' : 'denied');
}

/** Like a phone, it asks only once. */
export async function requestPermission(): Promise<NotificationPermission> {
  if (switches.permission.get() === 'undetermined') await choosePermission(words().prompt);
  return switches.permission.get();
}

export async function openSettings(): Promise<void> {
  await choosePermission(words().settings);
  // Coming back from the settings brings a real app to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

export async function share(text: string): Promise<void> {
  switches.sharedText.set(text);
  const { share: title, close, copy } = words();
  const choice = await choose(title, [close, copy], text);
  if (choice === copy) await navigator.clipboard.writeText(text);
}

/** Only counted: the stores, too, are free to show nothing. */
export async function requestReview(): Promise<void> {
  switches.reviewRequests.set(switches.reviewRequests.get() + 1);
}
