import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import type { Plugins } from './src/lib/ports/plugins';
import { asyncStorage } from './src/plugins/asyncStorage';
import { DateTimeField } from './src/plugins/DateTimeField';
import { device } from './src/plugins/device';
import { createHouseAds } from './src/plugins/houseAds';
import { createHttpApi } from './src/plugins/httpApi';
import { createNetwork } from './src/plugins/network';
import { createNotifications } from './src/plugins/notifications';
import { clearPdfFiles } from './src/plugins/pdf/pdfFiles';
import { PdfView } from './src/plugins/pdf/PdfView';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Naranhi server.');

const plugins: Plugins = {
  api: createHttpApi(apiUrl),
  storage: asyncStorage,
  notifications: createNotifications(),
  network: createNetwork(),
  device,
  ads: createHouseAds(),
  pdf: { View: PdfView, clearCache: clearPdfFiles },
  DateTimeField,
};

registerRootComponent(() => createElement(App, { plugins }));
