import type { QueryClient } from '@tanstack/react-query';
import type { Plugins } from '../lib/ports/plugins';
import { createConnectivity, type ConnectivityService } from './connectivity';
import { createCriteria, type CriteriaService } from './criteria';
import { deleteAll } from './deleteAll';
import { createInstall, type InstallService } from './install';
import { refreshMeta } from './meta';
import { createPreferences, type PreferencesService } from './preferences';
import { createProductCache } from './productCache';
import { createProducts, type ProductsService } from './products';
import { createProfile, type ProfileService } from './profile';
import { createQueryClient } from './queryClient';
import { createQuestions, type QuestionsService } from './questions';
import { createReminders, type RemindersService } from './reminders';
import { createReview, type ReviewService } from './review';
import { createSaved, type SavedService } from './saved';
import { createStorage, type Storage } from './storage';

export interface Services extends Pick<
  Plugins,
  'api' | 'device' | 'ads' | 'pdf' | 'DateTimeField'
> {
  queryClient: QueryClient;
  storage: Storage;
  connectivity: ConnectivityService;
  preferences: PreferencesService;
  install: InstallService;
  profile: ProfileService;
  criteria: CriteriaService;
  products: ProductsService;
  saved: SavedService;
  questions: QuestionsService;
  reminders: RemindersService;
  review: ReviewService;
  deleteAll(): Promise<void>;
  /** Begins the background work once storage is loaded. Returns a function that ends it. */
  start(): () => void;
}

export function createServices(plugins: Plugins): Services {
  const { device, ads, pdf, DateTimeField } = plugins;
  const queryClient = createQueryClient();
  const storage = createStorage(plugins.storage);
  const connectivity = createConnectivity(plugins, queryClient);
  const { api } = connectivity;
  const preferences = createPreferences(storage, device);
  const install = createInstall(storage, device);
  const profile = createProfile(storage);
  const reminders = createReminders(plugins, storage, preferences);
  const cache = createProductCache(storage, (id): boolean => saved.store.getState().has(id));
  const products = createProducts(api, cache, queryClient, storage.reportBackgroundFailure);
  const saved = createSaved({ storage, products, cache, reminders });

  return {
    api,
    device,
    ads,
    pdf,
    DateTimeField,
    queryClient,
    storage,
    connectivity,
    preferences,
    install,
    profile,
    criteria: createCriteria(storage, profile),
    products,
    saved,
    questions: createQuestions({ api, device, storage, queryClient, install, preferences }),
    reminders,
    review: createReview(storage, device),
    deleteAll: () => deleteAll({ storage, queryClient, reminders, pdf }),
    start() {
      install.id().catch(storage.reportBackgroundFailure);
      const stops = [
        connectivity.start(),
        reminders.scheduler.start(),
        device.onForeground(() => refreshMeta(queryClient)),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
