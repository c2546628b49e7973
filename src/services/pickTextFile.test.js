import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { pickTextFile } from '@/services/pickTextFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

test('resolves to null if the picker is dismissed', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickTextFile()).toBeNull();
});

test('reports the size of the picked file, and reads it only on request', async () => {
  const text = jest.fn(async () => '5.2');
  File.mockImplementation(() => ({ size: 3, text }));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'run.csv', uri: 'file:///cache/run.csv' }],
  });

  const file = await pickTextFile();
  expect(file).toMatchObject({ name: 'run.csv', byteCount: 3 });
  expect(text).not.toHaveBeenCalled();
  expect(await file.readText()).toBe('5.2');
});
