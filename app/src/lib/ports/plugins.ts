import type { ComponentType } from 'react';
import type { Ads } from './ads';
import type { Api } from './api';
import type { DateTimeFieldProps } from './dateTimeField';
import type { Device } from './device';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Pdf } from './pdf';
import type { KeyValueStorage } from './storage';

/** Everything outside the app, handed in by the entry file. */
export interface Plugins {
  api: Api;
  storage: KeyValueStorage;
  notifications: Notifications;
  network: Network;
  device: Device;
  ads: Ads;
  pdf: Pdf;
  DateTimeField: ComponentType<DateTimeFieldProps>;
}
