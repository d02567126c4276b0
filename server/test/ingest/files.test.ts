import { symlinkSync, truncateSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import {
  MAX_TEXT_BYTES,
  MAX_UNPACKED_BYTES,
  MAX_WORKBOOK_BYTES,
} from '../../src/lib/import/limits';
import { damoa, klia, pdf, premium, product, sheets, useCatalog } from './harness';

const catalog = useCatalog();
const JSON_TEXT = JSON.stringify({ products: [product('a')], premiums: [premium('a')] });
const WORKBOOK = sheets({
  products: [Object.keys(product('w')), Object.values(product('w')).flat()],
});

/** The workbook, with the archive's directory declaring another size for its first part. */
function declaring(size) {
  const bytes = Buffer.from(WORKBOOK);
  const entry = bytes.indexOf('PK\x01\x02', 0, 'latin1');
  bytes.writeUInt16LE(8, entry + 10);
  bytes.writeUInt32LE(size, entry + 24);
  return bytes;
}

test('a folder is searched to any depth, each file once, by content and not by name', async () => {
  catalog.write({
    'in/a/b/list.txt': JSON_TEXT,
    'in/book.xls': WORKBOOK,
    ['in/암보험_20260301_120000.XLS'.normalize('NFD')]: klia('가'),
    'in/README.txt': 'Read me',
    'in/.hidden/bad.json': '{',
    'in/~$book.xlsx': 'lock',
    'in/policy.pdf': pdf(1),
    'in/photo.png': 'picture',
  });
  symlinkSync(catalog.path('in'), catalog.path('in/a/loop'));
  const { fileCount, did, notes } = await catalog.ingest(['in', 'in/book.xls']);
  expect(fileCount).toBe(3);
  expect(did.added.sort()).toEqual(['가', '보험 a', '보험 w']);
  expect(notes).toEqual(['Passed over what is no table or download: in/photo.png.']);
});

describe('a file is refused by name', () => {
  test.each([
    ['a.csv', 'is empty', ''],
    ['a.json', 'is empty', '\ufeff \n'],
    ['a.json', 'it lists no product', '{"products": []}'],
    ['a.csv', 'it lists no product', 'id,insurerName,name\n'],
    ['a.json', '"products" must be a list', '{"products": {"a": {}}}'],
    ['a.json', 'is not valid JSON', '{"products": [{"id": NaN}]}'],
    ['a.json', 'is not valid JSON', `${JSON_TEXT}{}`],
    ['a.json', 'UTF-8', Buffer.from('{"products": [{"name": "\xbe\xcf"}]}', 'latin1')],
    ['a.json', 'nested more than 16', `{"products": ${'['.repeat(100_000)}`],
    ['a.json', 'larger than 1 MB', `{"products": [{"name": "${'a'.repeat(2e6)}"}]}`],
    ['a.csv', 'larger than 1 MB', `id,insurerName\na,${'a'.repeat(2e6)}\n`],
    ['a.json', 'is not recognised', '{"name": "package"}'],
    ['a.csv', 'is not recognised', 'city,population\nSeoul,9\n'],
    ['a.pdf', 'is not recognised', pdf(1)],
    ['a.xls', 'is not recognised', '<html><body>Please sign in</body></html>'],
    ['a.xls', 'is not recognised', Buffer.from([0xff, 0xd8, 0xff, 0, 0x22, 1, 2])],
    ['a.xlsx', 'is not recognised', sheets({ Sheet1: [['city'], ['Seoul']] })],
    ['a.xlsx', 'unpacks to over 200 MB', declaring(MAX_UNPACKED_BYTES + 1)],
    ['a.xlsx', 'damaged', declaring(10)],
  ])('%s: %s', async (name, problem, content) => {
    const message = await catalog.refusal({ [name]: content });
    expect(message).toContain(problem);
    expect(message.startsWith(name)).toBe(true);
  });

  test.each([
    ['a.json', Buffer.from(JSON_TEXT)],
    ['a.xlsx', WORKBOOK],
    ['암.xls', Buffer.from(klia('가', '나'))],
    ['a.xls', damoa('남', 40, { 가: 9000 })],
  ])('%s, wherever it is cut off', async (name, bytes) => {
    for (let tenths = 1; tenths < 10; tenths++) {
      const start = bytes.subarray(0, (bytes.length * tenths) / 10);
      expect(await catalog.refusal({ [name]: start })).toMatch(new RegExp(`^${name}.*cut off`));
    }
  });

  test.each([
    ['a.json', JSON_TEXT, MAX_TEXT_BYTES],
    ['a.xlsx', WORKBOOK, MAX_WORKBOOK_BYTES],
  ])('%s, if it is too large', async (name, start, limit) => {
    catalog.write({ [name]: start });
    truncateSync(catalog.path(name), limit + 1);
    expect(await catalog.refusal([name])).toContain(`${name}: is too large`);
  });

  test('if it is missing, or is a folder with nothing to import', async () => {
    catalog.write({ 'in/policy.pdf': pdf(1) });
    expect(await catalog.refusal(['nowhere'])).toContain('nowhere: no such file or folder');
    expect(await catalog.refusal(['in'])).toContain('in: holds no file to import');
  });
});
