import {
  assertFileSize,
  readImportFile,
  type DateOrder,
  type ImportVisibility,
  type NameMappings,
  type ParsedFile,
  type SourceKind,
} from '@kievit/domain/imports';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { useRef, useState } from 'react';
import { useCatalogue } from '@/hooks/useCatalogue';
import { parts } from '@/platform/parts';

export interface SelectedFile extends ParsedFile {
  /** The batch id. It is fixed per selected file, so that a double tap or a retry imports once. */
  id: string;
  fileName: string;
}

/** The user's choices in the preview. They outlive the preview, which unmounts during a submission. */
export interface ImportOptions {
  mappings: NameMappings;
  visibility: ImportVisibility;
}

const DEFAULT_OPTIONS: ImportOptions = { mappings: new Map(), visibility: 'private' };

export type FileState =
  | { status: 'empty' }
  | { status: 'reading'; fileName: string; progress: number }
  | { status: 'failed'; fileName: string; error: unknown; bytes?: Uint8Array }
  | { status: 'ready'; file: SelectedFile; options: ImportOptions };

/** Picks a file and parses it on the device. */
export function useImportFile(sourceKind: SourceKind) {
  const catalogue = useCatalogue().all;
  const [fileState, setFileState] = useState<FileState>({ status: 'empty' });
  const isPickingRef = useRef(false);

  async function parseFile(fileName: string, bytes: Uint8Array, dateOrder?: DateOrder): Promise<void> {
    const onProgress = (progress: number) => setFileState({ status: 'reading', fileName, progress });
    try {
      const parsedFile = await readImportFile(bytes, {
        sourceKind,
        catalogue,
        dateOrder,
        onProgress,
        now: new Date(),
      });
      setFileState({
        status: 'ready',
        file: { ...parsedFile, id: randomUUID(), fileName },
        options: DEFAULT_OPTIONS,
      });
    } catch (error) {
      setFileState({ status: 'failed', fileName, error, bytes });
    }
  }

  async function pickAndParseFile(): Promise<void> {
    let fileName = '';
    try {
      // No MIME filter: Android file providers report many different types for a CSV file.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return;
      fileName = asset.name;
      assertFileSize(asset.size ?? 0);
      setFileState({ status: 'reading', fileName, progress: 0 });
      await parseFile(fileName, await parts().documents.readPickedFile(asset));
    } catch (error) {
      setFileState({ status: 'failed', fileName, error });
    }
  }

  /** Ignores a second tap, for which the native picker would reject while it is open. */
  async function pickFile(): Promise<void> {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    await pickAndParseFile();
    isPickingRef.current = false;
  }

  async function selectDateOrder(dateOrder: DateOrder): Promise<void> {
    if (fileState.status === 'failed' && fileState.bytes) {
      await parseFile(fileState.fileName, fileState.bytes, dateOrder);
    }
  }

  function updateOptions(changes: Partial<ImportOptions>): void {
    setFileState((state) =>
      state.status === 'ready' ? { ...state, options: { ...state.options, ...changes } } : state,
    );
  }

  return { fileState, pickFile, selectDateOrder, updateOptions };
}
