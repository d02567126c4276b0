import { EMPTY_PROFILE } from '../../src/lib/profile';
import { StorageFailure } from '../../src/lib/storageEntry';
import { launch } from '../support/launch';

const WOMAN = { age: 35, gender: 'F' };
const savedIds = (services) => [...services.saved.store.getState().keys()];

it('keeps each entry under its own key, with its version', async () => {
  const { plugins, services } = await launch();
  await services.saved.save('a/1', WOMAN);
  await services.saved.save('b', WOMAN);
  expect(JSON.parse(plugins.storage.entries.get('naranhi/saved/b'))).toMatchObject({
    version: 1,
    data: { productId: 'b' },
  });
  expect(savedIds((await launch(plugins)).services)).toEqual(['a/1', 'b']);
});

it.each([
  ['cut short', (text) => text.slice(0, 40)],
  ['empty', () => ''],
  ['null', () => 'null'],
  ['of the wrong shape', () => '{"version":1,"data":{"productId":7}}'],
  ['from a later release', (text) => text.replace('"version":1', '"version":2')],
])('loses only the entry that is %s', async (_name, damage) => {
  const { plugins, services } = await launch();
  await services.profile.save({ ...EMPTY_PROFILE, birthYear: 1992 });
  await services.preferences.change({ onboarded: true });
  for (const id of ['a', 'b', 'c']) await services.saved.save(id, WOMAN);
  const { entries } = plugins.storage;
  for (const key of ['naranhi/saved/b', 'naranhi/profile/value']) {
    entries.set(key, damage(entries.get(key)));
  }

  const next = (await launch(plugins)).services;
  expect(savedIds(next)).toEqual(['a', 'c']);
  expect(next.profile.store.getState().birthYear).toBeNull();
  expect(next.preferences.store.getState().onboarded).toBe(true);
});

it('reports a failed write, leaves the state as it was, and takes the next write', async () => {
  const { plugins, services } = await launch();
  await services.saved.save('a', WOMAN);
  plugins.storage.write.mockRejectedValueOnce(new Error('full'));
  plugins.storage.remove.mockRejectedValueOnce(new Error('locked'));

  await expect(services.preferences.change({ language: 'en' })).rejects.toThrow(StorageFailure);
  await expect(services.saved.remove('a')).rejects.toThrow(StorageFailure);
  expect(services.preferences.language()).toBe('ko');
  expect(savedIds(services)).toEqual(['a']);

  await services.preferences.change({ language: 'en' });
  expect(services.preferences.language()).toBe('en');
});

it('loses neither of two changes made at once', async () => {
  const { plugins, services } = await launch();
  const { change } = services.preferences;
  await Promise.all([change({ onboarded: true }), change({ language: 'en' })]);
  const { store } = (await launch(plugins)).services.preferences;
  expect(store.getState()).toMatchObject({ onboarded: true, language: 'en' });
});

it('keeps one install id across launches', async () => {
  const { plugins, services } = await launch();
  const id = await services.install.id();
  expect(await (await launch(plugins)).services.install.id()).toBe(id);
});

it.each(['comparison', 'reminder'])('asks for a review once, at the third %s', async (event) => {
  const { plugins, services } = await launch();
  for (const early of ['comparison', 'reminder', 'comparison', 'reminder']) {
    await services.review.record(early);
  }
  expect(plugins.device.requestReview).not.toHaveBeenCalled();

  await services.review.record(event);
  expect(plugins.device.requestReview).toHaveBeenCalledTimes(1);

  const { review } = (await launch(plugins)).services;
  await Promise.all([review.record('comparison'), review.record('reminder')]);
  expect(plugins.device.requestReview).toHaveBeenCalledTimes(1);
});
