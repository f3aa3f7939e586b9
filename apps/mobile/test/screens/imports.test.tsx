import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { advanceTimers, pressButton } from '../support/actions';
import { fakeServer, refusal } from '../support/fake-server';
import { openApp } from '../support/open-app';

const mockReadBytes = jest.fn<Promise<Uint8Array>, []>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ exists: false, create: jest.fn() })),
  File: Object.assign(
    jest.fn(() => ({ bytes: mockReadBytes, delete: jest.fn() })),
    { downloadFileAsync: jest.fn() },
  ),
}));

const CSV = 'species,date,location\nMerel,2020-06-15,Fryslân\n';

async function pickFile(bytes: Uint8Array): Promise<void> {
  const asset = { name: 'birds.csv', uri: 'file:///cache/birds.csv', size: bytes.length, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  mockReadBytes.mockResolvedValue(bytes);
  await openApp('/imports/new?source=recordingSiteA');
  await pressButton('Choose a file');
  await advanceTimers(0);
}

it("decodes a UTF-8 file with a byte order mark using Expo's TextDecoder", async () => {
  await pickFile(Uint8Array.from(new TextEncoder().encode(`\ufeff${CSV}`)));
  expect(await screen.findByText('Fryslân')).toBeOnTheScreen();
});

it("rejects a Latin-1 file using Expo's TextDecoder", async () => {
  await pickFile(Uint8Array.from(CSV, (character) => character.charCodeAt(0)));
  expect(await screen.findByRole('alert')).toHaveTextContent(/not saved as UTF-8/);
});

it("keeps the preview's choices after the server has rejected the import", async () => {
  await pickFile(Uint8Array.from(new TextEncoder().encode(CSV)));
  fakeServer.routes['POST /imports'] = () => Promise.reject(refusal(413, 'too_large'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Friends' }));
  await pressButton('Confirm import');
  await pressButton('Back to the file');
  expect(await screen.findByRole('radio', { name: 'Friends' })).toBeChecked();
});

it('opens the share sheet with the downloaded export', async () => {
  jest.mocked(File.downloadFileAsync).mockResolvedValue({ uri: 'file:///cache/kievit.zip' } as File);
  await openApp('/export');
  await pressButton('Export everything');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/kievit.zip', {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
    }),
  );
});

it('reports a failed download', async () => {
  jest.mocked(File.downloadFileAsync).mockRejectedValue(new Error('UnableToDownload'));
  await openApp('/export');
  await pressButton('Export sightings');
  expect(await screen.findByText(/The export did not finish/)).toBeOnTheScreen();
});
