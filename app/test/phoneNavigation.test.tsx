import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fakePlugins } from './support/fakePlugins';
import { createOnboardedPlugins, launchApp, pressControl } from './support/launchApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  // An unmounted modal leaves the queue on a timer.
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

describe('a deep link', () => {
  it('opens the policy at its page', async () => {
    launchApp('products/p/policy/7');
    expect(await screen.findByText('7 / 20')).toBeOnTheScreen();
  });

  it('has the tabs to go back to', async () => {
    launchApp('products/p');
    await screen.findByRole('heading', { name: '가온 암보험' });
    await pressControl('뒤로');
    expect(await screen.findByText('내 조건으로 찾기')).toBeOnTheScreen();
  });

  it.each(['no/such/screen', 'products/%E0%A4%A', 'results'])(
    'to %s does not crash',
    async (path) => {
      launchApp(path);
      expect(
        await screen.findByText('내 조건으로 찾기', { includeHiddenElements: true }),
      ).toBeOnTheScreen();
    },
  );
});

describe('dragging a sheet down', () => {
  async function dragSheet(translationY) {
    launchApp('products/p');
    await pressControl('나이·성별 입력');
    await screen.findByText('누구의 보험료를 볼까요?');
    await act(async () => {
      fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY, velocityY: 0 }]);
      await jest.advanceTimersByTimeAsync(500);
    });
  }

  it('closes it after a long drag', async () => {
    await dragSheet(200);
    expect(screen.queryByText('누구의 보험료를 볼까요?')).toBeNull();
  });

  it('keeps it open after a short drag', async () => {
    await dragSheet(30);
    expect(screen.getByText('누구의 보험료를 볼까요?')).toBeOnTheScreen();
  });
});

it('presents a second modal only after the first has closed', async () => {
  const plugins = launchApp('reminder');
  await pressControl('매년', 'radio');
  await pressControl(/^상품/);
  await act(() => plugins.notifications.tap(null));
  expect(screen.queryByText('저장하지 않고 나갈까요?', { includeHiddenElements: true })).toBeNull();

  await pressControl('닫기');
  expect(await screen.findByText('저장하지 않고 나갈까요?')).toBeOnTheScreen();
});

it('opens Saved from the toast that confirms a save', async () => {
  launchApp('products/p');
  await pressControl('저장');
  await pressControl('목록 보기');
  expect(await screen.findByText('저장한 상품')).toBeOnTheScreen();
});

it('refetches stale catalog metadata on returning to the foreground', async () => {
  const plugins = launchApp('settings');
  await screen.findByText('데이터 출처');
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  await act(() => plugins.device.foreground());
  await waitFor(() => expect(plugins.api.getMeta).toHaveBeenCalledTimes(2));
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    function pressBack() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    }

    it('returns to the previous wizard step', async () => {
      launchApp('wizard');
      fireEvent.changeText(await screen.findByLabelText('나이'), '35');
      await pressControl('다음');
      await screen.findByText('2/8');
      pressBack();
      expect(await screen.findByText('1/8')).toBeOnTheScreen();
    });

    it('leaves the wizard from its first step', async () => {
      launchApp('wizard');
      await screen.findByText('1/8');
      pressBack();
      expect(await screen.findByText('내 조건으로 찾기')).toBeOnTheScreen();
    });

    it('returns to the welcome step of onboarding', async () => {
      launchApp('welcome', fakePlugins());
      await pressControl('다음');
      pressBack();
      expect(await screen.findByText('순위도 추천도 없어요')).toBeOnTheScreen();
    });

    it('returns from a clause to the clause list', async () => {
      const plugins = createOnboardedPlugins();
      const clause = { page: 9, part: '주계약', heading: '제9조', quote: '' };
      plugins.api.getClauses.mockResolvedValue({ clauses: [clause] });
      launchApp('products/p/policy', plugins);
      await pressControl('조항 찾기', 'radio');
      await pressControl(/제9조/);
      await screen.findByText('9 / 20');
      pressBack();
      expect(screen.getByRole('radio', { name: '조항 찾기' })).toBeChecked();
    });
  });
}
