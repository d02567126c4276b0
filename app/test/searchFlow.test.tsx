import { choosePrice } from '@naranhi/core/lib/price';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { fakePlugins } from './support/fakePlugins';
import { detailOf, quote } from './support/productDetail';

const PATIENCE = { timeout: 30_000 };

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }, PATIENCE));
}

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

  for (const name of ['다음', '시작하기', /질문 8개/]) await press(name);
  fireEvent.changeText(screen.getByLabelText('나이'), '35');
  await press('다음');
  await press('여성', 'radio');
  for (const name of ['다음', ...Array(4).fill('건너뛰기')]) await press(name);
  fireEvent(screen.getByLabelText('월 보험료 한도 조절'), 'valueChange', 0);
  await press('다음');
  await press('결과 보기');

  expect(await screen.findByText('8,160원', {}, PATIENCE)).toBeOnTheScreen();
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

  await press('다음');
  fireEvent.changeText(screen.getByLabelText('태어난 해'), '1990');
  await press('시작하기');

  expect(await screen.findByText(/저장하지 못했어요/, {}, PATIENCE)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('1990')).toBeOnTheScreen();
});

test('a crash shows a screen of its own, and Retry starts again', async () => {
  const plugins = fakePlugins();
  jest.spyOn(plugins.storage, 'keys').mockRejectedValueOnce(new Error('Locked'));
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(<App plugins={plugins} />);

  expect(await screen.findByText('화면에 문제가 생겼어요', {}, PATIENCE)).toBeOnTheScreen();
  await press('다시 시도');

  expect(await screen.findByText('순위도 추천도 없어요', {}, PATIENCE)).toBeOnTheScreen();
  logged.mockRestore();
});
