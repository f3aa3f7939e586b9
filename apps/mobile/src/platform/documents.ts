import type { DocumentPickerAsset } from 'expo-document-picker';

export interface OutgoingDocument {
  name: string;
  mimeType: string;
  url: string;
  headers: Record<string, string>;
}

/** Files that come into the app, and files that leave it. */
export interface Documents {
  read(picked: DocumentPickerAsset): Promise<Uint8Array>;
  /** Downloads the file and offers it through the share sheet. */
  share(document: OutgoingDocument): Promise<void>;
}
