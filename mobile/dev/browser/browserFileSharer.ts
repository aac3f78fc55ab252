import type { FileSharer } from '../../src/services/files/fileSharer';

function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserFileSharer: FileSharer = {
  async shareText(fileName, mimeType, text) {
    downloadBlob(fileName, new Blob([text], { type: mimeType }));
  },
  async shareDownload(fileName, mimeType, url, token) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
    if (!response.ok) {
      throw new Error(`Downloading "${fileName}" failed with status ${response.status}.`);
    }
    downloadBlob(fileName, new Blob([await response.blob()], { type: mimeType }));
  },
  // A browser download leaves no temporary file.
  deleteSharedFiles: () => Promise.resolve(),
};
