import { screen } from '@testing-library/react-native';
import { createOnboardedPlugins, launchApp, pressControl } from './support/launchApp';

const WRITE_FAILURE = /휴대폰에 저장하지 못했어요/;

function launchWithFailingEntry(path, entryName) {
  const plugins = createOnboardedPlugins();
  plugins.storage.write.mockImplementation(async (key, text) => {
    if (key.startsWith(`naranhi/${entryName}/`)) throw new Error('SQLITE_FULL');
    plugins.storage.entries.set(key, text);
  });
  launchApp(path, plugins);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports an install id that cannot be stored', async () => {
  launchWithFailingEntry('', 'installId');
  expect(await screen.findByText(WRITE_FAILURE)).toBeOnTheScreen();
});

it('reports a product that cannot be cached', async () => {
  launchWithFailingEntry('products/p', 'product');
  expect(await screen.findByText(WRITE_FAILURE)).toBeOnTheScreen();
});

it('shows a product that cannot be cached', async () => {
  launchWithFailingEntry('products/p', 'product');
  expect(await screen.findByRole('heading', { name: '가온 암보험' })).toBeOnTheScreen();
});

it('reports a review counter that cannot be stored', async () => {
  launchWithFailingEntry('compare/a,b', 'review');
  await screen.findByText('다른 점만');
  await pressControl('뒤로');
  expect(await screen.findByText(WRITE_FAILURE)).toBeOnTheScreen();
});
