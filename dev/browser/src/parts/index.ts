import type { AppParts } from '@/platform/parts';
import { createFakePushGateway } from '../../../shared/fake-push-gateway';
import { API_URL } from '../api-url';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { documents } from './documents';
import { LeafletMap } from './LeafletMap';
import { notifier } from './notifier';
import { photoFiles } from './photo-files';
import { tokenStore } from './token-store';

export const BROWSER_PARTS: AppParts = {
  apiUrl: API_URL,
  tokenStore,
  photoFiles,
  documents,
  notifier,
  Map: LeafletMap,
  DateTimeInput: BrowserDateTimeInput,
  pushGateway: createFakePushGateway(API_URL),
};
