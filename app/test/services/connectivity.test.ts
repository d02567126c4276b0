import { onlineManager, useMutation } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { ApiFailure } from '../../src/lib/ports/api';
import { useOnline } from '../../src/services/connectivity';
import { useMeta } from '../../src/services/meta';
import { useProduct } from '../../src/services/products';
import { fakePlugins } from '../support/fakePlugins';
import { launch } from '../support/launch';
import { detailOf } from '../support/productDetail';
import { renderHookInApp } from '../support/renderApp';

const FETCHED_AT = '2027-01-07T03:00:00.000Z';

beforeEach(() => jest.useFakeTimers({ now: new Date(FETCHED_AT) }));
afterEach(() => {
  jest.useRealTimers();
  onlineManager.setOnline(true);
});

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function failing(kind) {
  const plugins = fakePlugins();
  plugins.api.getMeta.mockRejectedValueOnce(new ApiFailure(kind));
  return plugins;
}

function useMetaAndOnline() {
  return { status: useMeta().status, online: useOnline() };
}

it('is offline while the server is unreachable, and recovers by itself', async () => {
  const plugins = failing('unreachable');
  plugins.api.checkHealth.mockRejectedValue(new ApiFailure('unreachable'));
  const { result } = await renderHookInApp(useMetaAndOnline, plugins);
  await pass(10_000);
  expect(result.current).toEqual({ status: 'error', online: false });

  plugins.api.checkHealth.mockReset().mockResolvedValue(undefined);
  await pass(60_000);
  expect(result.current).toEqual({ status: 'success', online: true });
  expect(plugins.api.checkHealth).toHaveBeenCalledTimes(1);
});

it.each(['timeout', 'server', 'rateLimited'])(
  'neither retries nor goes offline after a %s failure',
  async (kind) => {
    const { result, plugins } = await renderHookInApp(useMetaAndOnline, failing(kind));
    await pass(120_000);
    expect(result.current).toEqual({ status: 'error', online: true });
    expect(plugins.api.getMeta).toHaveBeenCalledTimes(1);
  },
);

it('makes no calls while the phone has no network', async () => {
  const { result, plugins } = await renderHookInApp(useMetaAndOnline, failing('unreachable'));
  await act(() => plugins.network.report(false));
  await pass(60_000);
  expect(plugins.api.checkHealth).not.toHaveBeenCalled();

  await act(() => plugins.network.report(true));
  await pass(10);
  expect(result.current).toEqual({ status: 'success', online: true });
});

it('never holds a mutation back to send it on reconnecting', async () => {
  const mutationFn = jest.fn().mockRejectedValue(new ApiFailure('unreachable'));
  const useQuestion = () => useMutation({ mutationFn });
  const { result } = await renderHookInApp(useQuestion);
  onlineManager.setOnline(false);
  await act(async () => result.current.mutate());
  await pass(10);
  expect(result.current.status).toBe('error');

  onlineManager.setOnline(true);
  await pass(60_000);
  expect(mutationFn).toHaveBeenCalledTimes(1);
});

describe('a product', () => {
  const useP = () => useProduct('p');

  it('opens from its copy with the time it was fetched, then refreshes by itself', async () => {
    const { plugins, services, stop } = await launch();
    await services.products.get('p');
    await pass(3_600_000);
    stop();

    plugins.api.getProduct
      .mockRejectedValueOnce(new ApiFailure('unreachable'))
      .mockResolvedValue(detailOf({ saleStatus: 'discontinued' }));
    const { result } = await renderHookInApp(useP, plugins);
    await pass(10);
    expect(result.current).toMatchObject({
      isCached: true,
      isCurrent: false,
      fetchedAt: FETCHED_AT,
    });
    expect(result.current.detail.product.saleStatus).toBe('onSale');

    await pass(5_000);
    await pass(10);
    expect(result.current).toMatchObject({ isCached: false, isCurrent: true, failure: null });
    expect(result.current.detail.product.saleStatus).toBe('discontinued');
  });

  it('fails without a copy, and loads on Retry', async () => {
    const plugins = fakePlugins();
    plugins.api.getProduct.mockRejectedValueOnce(new ApiFailure('timeout'));
    const { result } = await renderHookInApp(useP, plugins);
    await pass(10);
    expect(result.current).toMatchObject({ isLoading: false, failure: 'timeout' });

    await act(async () => result.current.retry());
    await pass(10);
    expect(result.current).toMatchObject({ isCurrent: true, failure: null });
  });
});
