import type { ComponentType } from 'react';
import type { DateTimeInputProps } from './date-time-input';
import type { Documents } from './documents';
import type { MapProps } from './map';
import type { Notifier } from './notifier';
import type { PhotoFiles } from './photo-files';
import type { PushGateway } from './push-gateway';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** The outside parts that an entry point hands in. */
export interface AppParts {
  apiUrl: string;
  tokenStore: TokenStore;
  photoFiles: PhotoFiles;
  documents: Documents;
  Map: ComponentType<MapProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  notifier: Notifier;
  pushGateway?: PushGateway;
}

let installed: AppParts | undefined;

export function installParts(given: AppParts): void {
  installed = given;
}

/** Not a React context, because the outbox and background tasks need the parts outside any screen. */
export function parts(): AppParts {
  if (!installed) throw new Error('The app was started without createApp');
  return installed;
}
