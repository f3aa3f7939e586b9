import type { DocumentPickerAsset } from 'expo-document-picker';

export interface OutgoingDocument {
  name: string;
  mimeType: string;
  /** The Uniform Type Identifier, which iOS uses instead of `mimeType`. */
  uti: string;
  url: string;
  headers: Record<string, string>;
}

/** Reads imported files and shares exported files. */
export interface Documents {
  /** Can be called once per asset, because it may delete the picker's temporary copy. */
  readPickedFile(asset: DocumentPickerAsset): Promise<Uint8Array>;
  /** Downloads `url` and opens the share sheet for the downloaded file. */
  shareDownload(document: OutgoingDocument): Promise<void>;
  /** Deletes the files that `shareDownload` left in the cache. */
  deleteDownloads(): void;
}
