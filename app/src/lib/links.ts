import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { parseWholeNumber } from '../utils/wholeNumber';
import { MAX_COMPARED } from './comparison';
import type { RootRoutes } from './routes';

function withoutQuery(path: string): string {
  return path.replace(/\?.*/, '');
}

/**
 * Only what a path names travels in a link. Any other parameter, such as an age, a gender or a
 * search text, would become a query string, so that is dropped on the way out and on the way in.
 */
export const LINKING: LinkingOptions<RootRoutes> = {
  prefixes: ['naranhi://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Onboarding: 'welcome',
      Tabs: {
        screens: { Search: '', Saved: 'saved', Reminders: 'reminders', Settings: 'settings' },
      },
      Wizard: 'wizard',
      Results: 'results',
      Product: 'products/:productId',
      Policy: {
        path: 'products/:productId/policy/:page?',
        parse: { page: (page) => parseWholeNumber(page, 1, Number.MAX_SAFE_INTEGER) ?? 1 },
      },
      Questions: 'products/:productId/questions',
      Compare: {
        path: 'compare/:productIds',
        parse: { productIds: (ids) => [...new Set(ids.split(','))].slice(0, MAX_COMPARED) },
        stringify: { productIds: (ids: string[]) => ids.join(',') },
      },
      ReminderForm: 'reminder/:reminderId?',
      Profile: 'settings/profile',
      DataSources: 'settings/sources',
      Privacy: 'settings/privacy',
    },
  },
  getPathFromState: (state, config) => withoutQuery(getPathFromState(state, config)),
  getStateFromPath: (path, config) => getStateFromPath(withoutQuery(path), config),
};
