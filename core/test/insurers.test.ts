import { expect, test } from 'vitest';
import { KNOWN_INSURERS } from '../src/lib/insurerNames';
import { resolveInsurer } from '../src/lib/insurers';

test.each([
  ['삼성화재해상보험(주)', '삼성화재'],
  ['교보라이프플래닛생명', '교보라이프플래닛'],
  ['신한라이프생명보험 주식회사', '신한라이프'],
  ['db손보', 'DB손해보험'],
  ['처브라이프', '처브라이프생명'],
  [' 가온  공제 ', '가온 공제'],
])('%s is %s', (given, insurerName) => {
  expect(resolveInsurer(given).insurerName).toBe(insurerName);
});

test('no two listed insurers are taken for one', () => {
  for (const { id, name } of KNOWN_INSURERS) expect(resolveInsurer(name).insurerId).toBe(id);
});
