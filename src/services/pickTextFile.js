import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

// Some Android providers report a CSV file under one of the two application types.
const TEXT_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];

/**
 * Opens the system file picker. Resolves to null if it is dismissed, or else to
 * `{ name, byteCount, readText }`, so that the caller can check the size before reading.
 */
export async function pickTextFile() {
  const { canceled, assets } = await getDocumentAsync({ type: TEXT_MIME_TYPES });
  if (canceled) return null;

  const [{ name, uri }] = assets;
  const file = new File(uri);
  return { name, byteCount: file.size, readText: () => file.text() };
}
