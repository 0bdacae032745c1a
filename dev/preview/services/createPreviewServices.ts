import { createHttpBackend } from '@/services/createHttpBackend';
import { houseAds } from '@/services/houseAds';
import type { Services } from '@/services/types';

import { getPreviewBackendUrl } from '../../backend/previewBackendUrl';
import { billing } from './billing';
import { calendar } from './calendar';
import { contentFiles } from './contentFiles';
import { databases } from './databases';
import { datePicker } from './datePicker';
import { device } from './device';
import { network } from './network';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createPreviewServices(): Services {
  const backendUrl = getPreviewBackendUrl();
  return {
    databases,
    contentFiles,
    secureStorage,
    sharing,
    device,
    calendar,
    datePicker,
    backend: backendUrl ? createHttpBackend(backendUrl) : null,
    network,
    billing,
    ads: houseAds,
  };
}
