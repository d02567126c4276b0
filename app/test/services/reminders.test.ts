import { StorageFailure } from '../../src/lib/storageEntry';
import { launch } from '../support/launch';
import { at, reminderOf } from '../support/reminder';

beforeEach(() => jest.useFakeTimers({ now: at(2027, 1, 7) }));
afterEach(() => jest.useRealTimers());

const once = reminderOf(at(2027, 1, 31), {
  productId: 'p',
  productName: '가온 암보험',
  note: '검진 결과 확인',
});
const monthly = { ...once, repeat: 'monthly' };

const pendingIn = (plugins) => [...plugins.notifications.pending.values()];
const stored = (services) => services.reminders.store.getState().get('r');

it('asks for permission with the first reminder, after making the channel', async () => {
  const { plugins, services } = await launch();
  const { prepare, requestPermission } = plugins.notifications;
  expect(requestPermission).not.toHaveBeenCalled();

  expect(await services.reminders.save(once)).toBe('scheduled');
  const [prepared] = prepare.mock.invocationCallOrder;
  expect(prepared).toBeLessThan(requestPermission.mock.invocationCallOrder[0]);
});

it('keeps the note and the product’s name out of the notification', async () => {
  const { plugins, services } = await launch();
  await services.reminders.save(once);
  expect(pendingIn(plugins)).toMatchObject([{ productId: 'p', fireAt: at(2027, 1, 31) }]);
  expect(JSON.stringify(pendingIn(plugins))).not.toMatch(/가온|검진/);
});

it('saves as cancelled without permission, and can be switched on later', async () => {
  const { plugins, services } = await launch();
  plugins.notifications.answer = 'denied';
  expect(await services.reminders.save(once)).toBe('denied');
  expect(await services.reminders.switchOn('r')).toBe('denied');
  expect(stored(services).cancelled).toBe(true);
  expect(pendingIn(plugins)).toEqual([]);

  plugins.notifications.current = 'granted';
  expect(await services.reminders.switchOn('r')).toBe('scheduled');
  expect(pendingIn(plugins)).toHaveLength(1);
});

it('does not call a reminder scheduled when the system refused it', async () => {
  const { plugins, services } = await launch();
  plugins.notifications.schedule.mockRejectedValueOnce(new Error('refused'));
  expect(await services.reminders.save(monthly)).toBe('failed');
  expect(stored(services).cancelled).toBe(true);
  expect(pendingIn(plugins)).toEqual([]);
});

it('schedules nothing for a reminder that could not be stored', async () => {
  const { plugins, services } = await launch();
  plugins.storage.write.mockRejectedValue(new Error('full'));
  await expect(services.reminders.save(once)).rejects.toBeInstanceOf(StorageFailure);
  expect(pendingIn(plugins)).toEqual([]);
});

it('schedules years of repeats ahead, and tops them up on returning to the foreground', async () => {
  const { plugins, services } = await launch();
  await services.reminders.save(monthly);
  const planned = pendingIn(plugins);
  expect(planned.at(-1).fireAt).toEqual(at(2031, 12, 31));

  jest.setSystemTime(at(2027, 3, 1));
  for (const { id } of planned.slice(0, 2)) plugins.notifications.pending.delete(id);
  plugins.notifications.schedule.mockClear();
  await plugins.device.foreground();
  const added = plugins.notifications.schedule.mock.calls.map(([{ fireAt }]) => fireAt);
  expect(added).toEqual([at(2032, 1, 31), at(2032, 2, 29)]);
});

it('leaves a due notification for Android to deliver late, unless it is deleted', async () => {
  const { plugins, services } = await launch();
  await services.reminders.save(once);
  jest.setSystemTime(at(2027, 1, 31, 9, 5));
  await plugins.device.foreground();
  expect(pendingIn(plugins)).toHaveLength(1);

  await services.reminders.remove(['r']);
  expect(pendingIn(plugins)).toEqual([]);
});

it('notices a reminder falling due while the app is open, even months later', async () => {
  const { services } = await launch();
  await services.reminders.save(reminderOf(at(2027, 4, 1)));
  await jest.advanceTimersByTimeAsync(at(2027, 4, 1) - Date.now());
  expect(services.reminders.scheduler.status.getState().now).toEqual(at(2027, 4, 1));
});

it('sets every alarm again at launch, since a force stop drops them', async () => {
  const { plugins, services } = await launch();
  await services.reminders.save(once);
  await launch(plugins);
  expect(plugins.notifications.schedule).toHaveBeenCalledTimes(2);
  expect(pendingIn(plugins)).toHaveLength(1);
});

it('follows edits, the language, switching off, deleting and Undo', async () => {
  const { plugins, services } = await launch();
  await services.reminders.save(monthly);
  await services.reminders.save({ ...once, productId: 'q' });
  expect(pendingIn(plugins)).toMatchObject([{ productId: 'q' }]);

  await services.preferences.change({ language: 'en' });
  await jest.advanceTimersByTimeAsync(0);
  expect(pendingIn(plugins)).toMatchObject([{ title: 'Time for a review' }]);

  const undo = await services.reminders.remove(['r']);
  expect(pendingIn(plugins)).toEqual([]);
  await undo();
  expect(pendingIn(plugins)).toHaveLength(1);

  await services.reminders.switchOff('r');
  expect(pendingIn(plugins)).toEqual([]);
});
