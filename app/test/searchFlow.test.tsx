import { choosePrice } from '@naranhi/core/lib/price';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { fakePlugins } from './support/fakePlugins';
import { pressControl } from './support/launchApp';
import { detailOf, quote } from './support/productDetail';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('from first launch, through the wizard, to a priced row', async () => {
  const plugins = fakePlugins();
  const { product } = detailOf();
  plugins.api.searchProducts.mockImplementation(async (query) => ({
    count: 1,
    items: [{ ...product, ...choosePrice(product, [quote(35, 'F', 8160)], query) }],
    nextCursor: null,
  }));
  render(<App plugins={plugins} />);

  for (const name of ['다음', '시작하기', /질문 8개/]) await pressControl(name);
  fireEvent.changeText(screen.getByLabelText('나이'), '35');
  await pressControl('다음');
  await pressControl('여성', 'radio');
  for (const name of ['다음', ...Array(4).fill('건너뛰기')]) await pressControl(name);
  fireEvent(screen.getByTestId('budget-slider', { includeHiddenElements: true }), 'valueChange', 0);
  await pressControl('다음');
  await pressControl('결과 보기');

  expect(await screen.findByText('8,160원')).toBeOnTheScreen();
  expect(screen.getByText('가입금액 1,000만원 · 80세 만기 · 20년납')).toBeOnTheScreen();
  expect(plugins.api.searchProducts.mock.lastCall[0]).toEqual({
    age: 35,
    gender: 'F',
    maxPremiumKrw: 10_000,
    sort: 'insurerAsc',
  });
});

test('a profile that cannot be stored is reported, and stays in its field', async () => {
  const plugins = fakePlugins();
  plugins.storage.write.mockRejectedValue(new Error('Disk full'));
  render(<App plugins={plugins} />);

  await pressControl('다음');
  fireEvent.changeText(screen.getByLabelText('태어난 해'), '1990');
  await pressControl('시작하기');

  expect(await screen.findByText(/저장하지 못했어요/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('1990')).toBeOnTheScreen();
});

test('a crash shows a screen of its own, and Retry starts again', async () => {
  const plugins = fakePlugins();
  jest.spyOn(plugins.storage, 'keys').mockRejectedValueOnce(new Error('Locked'));
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(<App plugins={plugins} />);

  expect(await screen.findByText('화면에 문제가 생겼어요')).toBeOnTheScreen();
  await pressControl('다시 시도');

  expect(await screen.findByText('순위도 추천도 없어요')).toBeOnTheScreen();
  logged.mockRestore();
});
