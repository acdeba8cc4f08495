import type { FileService, PickedFile } from '../../../src/services/files';

function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      resolve({
        name: file.name,
        size: file.size,
        uri: URL.createObjectURL(file),
        appendTo: (form, fieldName) => form.append(fieldName, file),
      });
    };
    input.click();
  });
}

function saveBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

/** A browser download stands in for the share sheet. */
export const files: FileService = {
  pickDocument: pickFile,
  pickImage: pickFile,
  shareDownload: async ({ url, headers, fileName }) => {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Download failed: url=${url} status=${response.status}`);
    saveBlob(await response.blob(), fileName);
  },
  shareText: async ({ text, fileName }) => saveBlob(new Blob([text]), fileName),
};
