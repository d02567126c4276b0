import '@expo/metro-runtime';
import bold from '@naranhi/app/assets/fonts/Pretendard-Bold.otf';
import regular from '@naranhi/app/assets/fonts/Pretendard-Regular.otf';
import semibold from '@naranhi/app/assets/fonts/Pretendard-SemiBold.otf';
import { App } from '@naranhi/app/src/App';
import { i18n } from '@naranhi/app/src/lib/i18n';
import type { Plugins } from '@naranhi/app/src/lib/ports/plugins';
import { FONTS } from '@naranhi/app/src/lib/theme';
import { asyncStorage } from '@naranhi/app/src/plugins/asyncStorage';
import { device } from '@naranhi/app/src/plugins/device';
import { createHouseAds } from '@naranhi/app/src/plugins/houseAds';
import { createHttpApi } from '@naranhi/app/src/plugins/httpApi';
import { createNetwork } from '@naranhi/app/src/plugins/network';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { DateTimeInput } from './DateTimeInput';
import { createNotificationStandIn } from './notifications';
import './page.css';
import { clearPdfDocuments } from './pdf/documents';
import { PdfJsView } from './pdf/PdfJsView';
import { switches } from './switches';
import { openSettings, requestReview, share } from './systemScreens';

// The app in a browser: the real plugins where they work there, and stand-ins for the rest.
const plugins: Plugins = {
  api: createHttpApi(`${location.origin}/api`),
  storage: asyncStorage,
  notifications: createNotificationStandIn(),
  network: createNetwork(),
  device: { ...device, openSettings, requestReview, share },
  ads: switches.adsFail.get()
    ? { loadBanner: () => Promise.reject(new Error('No banner')) }
    : createHouseAds(),
  pdf: { View: PdfJsView, clearCache: clearPdfDocuments },
  DateTimeField: DateTimeInput,
};

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

function BrowserApp(): ReactNode {
  // A phone build has these fonts embedded.
  const [loaded, error] = useFonts({
    [FONTS.regular]: regular,
    [FONTS.semibold]: semibold,
    [FONTS.bold]: bold,
  });
  return (loaded || error) && <App plugins={plugins} textScale={switches.textScale.get()} />;
}

registerRootComponent(BrowserApp);
