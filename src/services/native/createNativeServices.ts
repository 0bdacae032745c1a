import { houseAds } from '../houseAds';
import type { Services } from '../types';
import { createNativeBackend } from './backend';
import { billing } from './billing';
import { calendar } from './calendar';
import { contentFiles } from './contentFiles';
import { databases } from './databases';
import { datePicker } from './datePicker';
import { device } from './device';
import { network } from './network';
import { secureStorage } from './secureStorage';
import { deleteSharedFiles, sharing } from './sharing';

export function createNativeServices(): Services {
  deleteSharedFiles();
  return {
    databases,
    contentFiles,
    secureStorage,
    sharing,
    device,
    calendar,
    datePicker,
    backend: createNativeBackend(process.env.EXPO_PUBLIC_API_URL, !__DEV__),
    network,
    billing,
    ads: houseAds,
  };
}
