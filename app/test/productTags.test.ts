import { productTags } from '../src/lib/productTags';
import { detailOf } from './support/productDetail';

const labels = (product, wanted = []) =>
  productTags(detailOf(product).product, wanted, 'ko').map(({ label }) => label);

test('what misleads a buyer is tagged', () => {
  const product = {
    saleStatus: 'discontinued',
    renewalType: 'renewable',
    renewalCycleYears: 10,
    refundType: 'lowSurrender',
    underwritingType: 'simplified',
  };
  expect(labels(product)).toEqual([
    '판매 중지',
    '10년 갱신 · 오를 수 있어요',
    '무·저해지',
    '간편심사',
    '암',
  ]);
});

test('what is unknown is tagged as unknown', () => {
  expect(labels({ renewalType: null, maxAge: null })).toEqual([
    '갱신 여부 미공시',
    '암',
    '가입 나이 미공시',
  ]);
});

test('the coverage searched for comes first, and says so if only a rider provides it', () => {
  const product = {
    coverageTypes: ['cancer', 'cancer.general', 'cancer.minor', 'cancer.reduced', 'dental'],
    optionalCoverageTypes: ['dental'],
  };
  expect(labels(product, ['dental'])).toEqual([
    '비갱신형',
    '치아 특약',
    '일반암',
    '유사암',
    '외 1개',
  ]);
});
