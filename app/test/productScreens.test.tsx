import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { CompareScreen } from '../src/modules/compare/CompareScreen';
import { PolicyScreen } from '../src/modules/policy/PolicyScreen';
import { ProductScreen } from '../src/modules/product/ProductScreen';
import { QuestionsScreen } from '../src/modules/questions/QuestionsScreen';
import { SavedScreen } from '../src/modules/saved/SavedScreen';
import { fakePlugins } from './support/fakePlugins';
import { benefit, detailOf, quote } from './support/productDetail';
import { renderInApp } from './support/renderApp';

const Stack = createNativeStackNavigator();
const WOMAN = { age: 35, gender: 'F' };
const PRODUCT = {
  premiums: [quote(35, 'F', 8000), quote(36, 'F', 8200), quote(40, 'M', 9900)],
  coverages: [benefit('암 진단비', 'cancer.general', 10_000_000, { note: '' })],
  policy: { status: 'ready', version: 'v1', pageCount: 20 },
  disclosureUrl: 'https://example.com/공시?a=1&b=%20#top',
};

function open(component, params) {
  const plugins = fakePlugins();
  plugins.api.getProduct.mockImplementation(async (id) => detailOf({ ...PRODUCT, id }));
  return renderInApp(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Subject" component={component} initialParams={params} />
    </Stack.Navigator>,
    plugins,
  );
}

it('Detail draws its chart and hands the stored address to the in-app browser', async () => {
  const { plugins } = await open(ProductScreen, { productId: 'p', priceFor: WOMAN });
  fireEvent(await screen.findByLabelText(/그래프/), 'layout', {
    nativeEvent: { layout: { width: 350 } },
  });
  expect(screen.getByText('1,920,000원')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('공시 원문'));
  expect(plugins.device.openPage.mock.calls).toEqual([[PRODUCT.disclosureUrl]]);
});

it('the viewer opens at the cited page, kept within the document', async () => {
  const { plugins } = await open(PolicyScreen, { productId: 'p', page: 99 });
  await screen.findByText('20 / 20');
  expect(plugins.pdf.View.mock.lastCall[0]).toMatchObject({ page: 20, version: 'v1' });
});

it('a keyboard that submits twice asks once, and one clause is cited once', async () => {
  const { plugins, services } = await open(QuestionsScreen, { productId: 'p' });
  const clause = { page: 7, part: '주계약', heading: '제9조(보장의 시작)' };
  plugins.api.ask.mockResolvedValue({
    answer: '계약한 날부터 보장합니다.',
    citations: ['첫 문장', '둘째 문장'].map((text) => ({ ...clause, quote: text })),
    found: true,
    generated: false,
    declined: false,
    highlights: ['계약한 날'],
    remaining: 2,
    resetsAt: new Date(Date.now() + 3_600_000).toISOString(),
  });
  await act(() => services.preferences.change({ qaConsent: true }));

  fireEvent.changeText(await screen.findByLabelText('질문'), '언제부터 보장하나요?');
  const { onSubmitEditing, maxLength } = screen.getByLabelText('질문').props;
  await act(async () => [onSubmitEditing(), onSubmitEditing()]);
  expect(await screen.findAllByText(clause.heading)).toHaveLength(1);
  expect(await screen.findByText('오늘 2/3 남음')).toBeOnTheScreen();
  expect(plugins.api.ask).toHaveBeenCalledTimes(1);
  expect(maxLength).toBeUndefined();
});

it('Saved deletes without a swipe', async () => {
  const { services } = await open(SavedScreen);
  await act(() => services.saved.save('p', WOMAN));
  fireEvent.press(await screen.findByLabelText('가온 암보험 삭제'));
  expect(await screen.findByText('되돌리기')).toBeOnTheScreen();
  expect(services.saved.store.getState().size).toBe(0);
});

it('Compare tells a screen reader whose each cell is', async () => {
  await open(CompareScreen, { productIds: ['a', 'b'] });
  const row = await screen.findByLabelText('갱신. 가온 암보험: 비갱신형. 가온 암보험: 비갱신형');
  expect(row).toBeOnTheScreen();
});
