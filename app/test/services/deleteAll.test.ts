import { EMPTY_PROFILE } from '../../src/lib/profile';
import { launch } from '../support/launch';
import { detailOf } from '../support/productDetail';
import { at, reminderOf } from '../support/reminder';

const WOMAN = { age: 35, gender: 'F' };
const monthly = reminderOf(at(2099, 1, 31), { productId: 'p', repeat: 'monthly' });

async function launchWithData() {
  const { plugins, services } = await launch();
  await services.preferences.change({ onboarded: true, language: 'en', qaConsent: true });
  await services.profile.save({ ...EMPTY_PROFILE, birthYear: 1992, gender: 'F' });
  await services.saved.save('p', WOMAN);
  await services.reminders.save(monthly);
  await services.review.record('reminder');
  return { plugins, services };
}

it('leaves nothing stored, cached, scheduled or remembered', async () => {
  const { plugins, services } = await launchWithData();
  const installId = await services.install.id();
  plugins.storage.entries.set('naranhi/saved/damaged', '{');

  await services.deleteAll();
  expect([...plugins.storage.entries.keys()]).toEqual([]);
  expect(plugins.notifications.clear).toHaveBeenCalled();
  expect(plugins.notifications.pending.size).toBe(0);
  expect(plugins.pdf.clearCache).toHaveBeenCalled();
  expect(services.queryClient.getQueryCache().getAll()).toEqual([]);
  expect(services.profile.store.getState()).toMatchObject(EMPTY_PROFILE);
  expect(services.saved.store.getState().size).toBe(0);
  expect(services.reminders.store.getState().size).toBe(0);
  expect(services.preferences.store.getState()).toEqual({
    onboarded: false,
    language: null,
    qaConsent: false,
  });
  expect(await services.install.id()).not.toBe(installId);
});

it('lets no reply on its way write anything back', async () => {
  const { plugins, services } = await launchWithData();
  const replies = [];
  plugins.api.getProduct.mockImplementation(
    (id) => new Promise((resolve) => replies.push(() => resolve(detailOf({ id })))),
  );
  const inFlight = Promise.allSettled([
    services.products.get('viewed'),
    services.saved.save('saved', WOMAN),
  ]);

  await services.deleteAll();
  expect(replies).toHaveLength(2);
  for (const reply of replies) reply();
  await inFlight;
  await services.storage.load();
  expect([...plugins.storage.entries.keys()]).toEqual([]);
});

it('cannot be undone by an Undo offered before it', async () => {
  const { plugins, services } = await launchWithData();
  const undo = await services.saved.remove('p', { withReminders: true });
  await services.deleteAll();
  await undo();
  expect([...plugins.storage.entries.keys()]).toEqual([]);
  expect(plugins.notifications.pending.size).toBe(0);
});

it('reports a failure, after which the reminders that remain still fire', async () => {
  const { plugins, services } = await launchWithData();
  plugins.storage.remove.mockRejectedValueOnce(new Error('locked'));
  await expect(services.deleteAll()).rejects.toThrow();
  expect(services.preferences.store.getState().onboarded).toBe(true);
  expect(plugins.notifications.pending.size).toBe(60);
});
