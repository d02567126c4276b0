import { NavigationContainer } from '@react-navigation/native';
import { act, render, renderHook } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastProvider } from '../../src/components/Toast';
import { createServices } from '../../src/services/createServices';
import { ServicesProvider } from '../../src/services/ServicesProvider';
import { fakePlugins } from './fakePlugins';

async function mount(renderer, subject, plugins) {
  const services = createServices(plugins);
  const wrapper = ({ children }) => (
    <GestureHandlerRootView>
      <ServicesProvider services={services}>
        <ToastProvider>
          <NavigationContainer>{children}</NavigationContainer>
        </ToastProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
  const { result, rerender, unmount } = renderer(subject, { wrapper });
  await act(() => services.storage.load());
  return { result, rerender, unmount, plugins, services };
}

/** Mounts an element inside the app's providers, once storage has loaded. Query it by `screen`. */
export function renderInApp(element, plugins = fakePlugins()) {
  return mount(render, element, plugins);
}

export function renderHookInApp(useHook, plugins = fakePlugins()) {
  return mount(renderHook, useHook, plugins);
}
