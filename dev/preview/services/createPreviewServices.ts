import type { Services } from '@/services/types';

import { calendar } from './calendar';
import { contentFiles } from './contentFiles';
import { databases } from './databases';
import { datePicker } from './datePicker';
import { device } from './device';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createPreviewServices(): Services {
  return { databases, contentFiles, secureStorage, sharing, device, calendar, datePicker };
}
