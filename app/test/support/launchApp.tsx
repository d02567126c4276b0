import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../src/App';
import { fakePlugins } from './fakePlugins';
import { detailOf, quote } from './productDetail';

configure({ asyncUtilTimeout: 30_000 });

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Plugins of an onboarded install, whose every product has a readable policy. */
export function createOnboardedPlugins() {
  const plugins = fakePlugins();
  const data = { onboarded: true, language: 'ko', qaConsent: true };
  plugins.storage.entries.set('naranhi/preferences/value', JSON.stringify({ version: 1, data }));
  plugins.api.getProduct.mockImplementation(async (id) =>
    detailOf({
      id,
      premiums: [quote(35, 'F', 8000)],
      policy: { status: 'ready', version: 'v1', pageCount: 20 },
    }),
  );
  return plugins;
}

/** Starts the whole app from the deep link `naranhi://${path}`. */
export function launchApp(path, plugins = createOnboardedPlugins()) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`naranhi://${path}`);
  render(<App plugins={plugins} />);
  return plugins;
}
