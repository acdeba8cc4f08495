import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { removeAccents } from '../../utils/text';
import type { FileService, PickedFile } from '../files';

function createPickedFile(
  uri: string,
  name: string,
  type = 'application/octet-stream',
): PickedFile {
  return {
    uri,
    name,
    size: new File(uri).size,
    // React Native's FormData streams a part that is described by its URI.
    appendTo: (form, fieldName) => form.append(fieldName, { uri, name, type } as unknown as Blob),
  };
}

function createCacheFile(fileName: string): File {
  return new File(Paths.cache, removeAccents(fileName).replace(/[^\w.-]+/g, '-'));
}

export const files: FileService = {
  pickDocument: async () => {
    // Android providers label CSV files with many MIME types, so the picker filters none.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return asset ? createPickedFile(asset.uri, asset.name, asset.mimeType) : null;
  },
  pickImage: async () => {
    // Editing crops to a square and converts HEIC photos, which the server does not read.
    const result = await launchImageLibraryAsync({
      allowsEditing: true,
      aspect: [1, 1],
      quality: 0.8,
    });
    const asset = result.assets?.[0];
    return asset ? createPickedFile(asset.uri, asset.fileName ?? 'image', asset.mimeType) : null;
  },
  shareDownload: async ({ url, headers, fileName }) => {
    const file = await File.downloadFileAsync(url, createCacheFile(fileName), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri);
  },
  shareText: async ({ text, fileName }) => {
    const file = createCacheFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri);
  },
};
