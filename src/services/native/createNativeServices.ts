import type { Services } from '../types';
import { calendar } from './calendar';
import { contentFiles } from './contentFiles';
import { databases } from './databases';
import { datePicker } from './datePicker';
import { device } from './device';
import { secureStorage } from './secureStorage';
import { deleteSharedFiles, sharing } from './sharing';

export function createNativeServices(): Services {
  deleteSharedFiles();
  return { databases, contentFiles, secureStorage, sharing, device, calendar, datePicker };
}
