import type { PriceRequest } from '@naranhi/core/lib/price';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Search: undefined;
  Saved: undefined;
  Reminders: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Wizard: undefined;
  /** `lookup` lists every product of that name, whatever its entry ages or sale status. */
  Results: { lookup?: string } | undefined;
  /** `priceFor` is whose premium the previous screen showed. */
  Product: { productId: string; priceFor?: PriceRequest };
  Policy: { productId: string; page?: number; showClauses?: boolean };
  Questions: { productId: string };
  Compare: { productIds: string[] };
  ReminderForm: { reminderId?: string; productId?: string } | undefined;
  Profile: undefined;
  DataSources: undefined;
  Privacy: undefined;
};

export type RootScreenProps<Route extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Route
>;

/** Reaches any screen, from a tab too. */
export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation();
}
