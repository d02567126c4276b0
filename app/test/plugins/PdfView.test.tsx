import { act, render, screen } from '@testing-library/react-native';
import NativePdf from 'react-native-pdf';
import { clearPdfFiles } from '../../src/plugins/pdf/pdfFiles';
import { PdfView } from '../../src/plugins/pdf/PdfView';
import { downloads, files } from '../support/blobUtil';

jest.mock('react-native-blob-util', () => jest.requireActual('../support/blobUtil'));
jest.mock('react-native-pdf', () => jest.fn(() => null));

const URL = 'https://api.test/products/p/policy';
const events = { onLoad: jest.fn(), onPageChange: jest.fn(), onError: jest.fn() };

const view = (more) => (
  <PdfView url={URL} version="v1" page={3} label="약관" {...events} {...more} />
);
const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const native = () => NativePdf.mock.lastCall[0];

async function mount(more) {
  render(view(more));
  await pass();
}

async function finishDownload(status) {
  downloads.at(-1).finish(status);
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  files.clear();
  downloads.length = 0;
  await mount();
});
afterEach(() => jest.useRealTimers());

it('checks certificates, and opens the downloaded file at the page asked for', async () => {
  await finishDownload(200);
  expect(downloads[0].url).toBe(URL);
  expect(downloads[0].options).not.toHaveProperty('trusty');
  expect(native()).toMatchObject({
    source: { uri: 'file:///cache/policies/v1.pdf' },
    trustAllCerts: false,
    page: 3,
  });
});

it('reuses a file for the same version only', async () => {
  await finishDownload(200);
  await mount();
  expect(downloads).toHaveLength(1);
  await mount({ version: 'v2' });
  expect(downloads).toHaveLength(2);
});

it('keeps nothing of a refused download', async () => {
  await finishDownload(503);
  expect(events.onError).toHaveBeenCalledTimes(1);
  expect([...files]).toEqual([]);
});

it('fetches afresh after a web page came in place of the document', async () => {
  await finishDownload(200);
  native().onError(new Error('File not in PDF format or corrupted'));
  await pass();
  expect(events.onError).toHaveBeenCalledTimes(1);
  await mount();
  expect(downloads).toHaveLength(2);
});

it('waits for a slow download, but not for a stalled one', async () => {
  await pass(14_000);
  downloads[0].receiveBytes();
  await pass(14_000);
  expect(events.onError).not.toHaveBeenCalled();
  await pass(1_000);
  expect(events.onError).toHaveBeenCalledTimes(1);
});

it('stops downloading when it is closed', async () => {
  screen.unmount();
  await pass();
  expect(downloads[0].cancel).toHaveBeenCalled();
  expect(events.onError).not.toHaveBeenCalled();
  expect([...files]).toEqual([]);
});

it('turns pages without a reload, and does not fight the reader’s scrolling', async () => {
  await finishDownload(200);
  const setPage = jest.fn();
  native().ref.current = { setPage };
  act(() => native().onLoadComplete(20));
  expect(events.onLoad).toHaveBeenCalledWith(20);

  native().onPageChanged(4, 20);
  expect(events.onPageChange).toHaveBeenCalledWith(4);
  screen.rerender(view({ page: 4 }));
  screen.rerender(view({ page: 12 }));
  expect(setPage.mock.calls).toEqual([[12]]);
  expect(native().page).toBe(3);
});

it('clears its own files and no others', async () => {
  await finishDownload(200);
  files.add('/cache/font.otf');
  await clearPdfFiles();
  expect([...files]).toEqual(['/cache/font.otf']);
});
