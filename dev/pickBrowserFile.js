import { getDocumentAsync } from 'expo-document-picker';

/** A stand-in for pickTextFile, because expo-file-system cannot read files in a browser. */
export async function pickBrowserFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;

  const [{ file }] = assets;
  return { name: file.name, byteCount: file.size, readText: () => file.text() };
}
