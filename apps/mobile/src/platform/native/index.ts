import type { AppParts } from '../parts';
import { documents } from './documents';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { NativeMap } from './NativeMap';
import { notifier } from './notifier';
import { photoFiles } from './photo-files';
import { tokenStore } from './token-store';

export const NATIVE_PARTS: Omit<AppParts, 'apiUrl'> = {
  tokenStore,
  photoFiles,
  documents,
  notifier,
  Map: NativeMap,
  DateTimeInput: NativeDateTimeInput,
};
