import { createServices } from '../../src/services/createServices';
import { fakePlugins } from './fakePlugins';

let stopRunning;
afterEach(() => stopRunning?.());

/** Starts the services with no screens. Passing the same plugins again is a relaunch. */
export async function launch(plugins = fakePlugins()) {
  stopRunning?.();
  const services = createServices(plugins);
  await services.storage.load();
  stopRunning = services.start();
  await Promise.all([services.install.id(), services.reminders.scheduler.sync()]);
  return { plugins, services, stop: stopRunning };
}
