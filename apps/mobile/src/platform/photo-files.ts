/** Photos that wait in the outbox, and the way to upload any local picture. */
export interface PhotoFiles {
  /** Copies a picked picture to lasting storage. `path` is relative, because an update moves the app's folder. */
  keep(uri: string, path: string): Promise<void>;
  /** An address that shows and uploads a kept photo, or null if it is gone. */
  uriOf(path: string): Promise<string | null>;
  /** Removes a kept photo, or a whole folder of them. */
  remove(path: string): Promise<void>;
  /** A local JPEG as a part of a multipart form. */
  formPart(uri: string): Promise<Blob>;
}
