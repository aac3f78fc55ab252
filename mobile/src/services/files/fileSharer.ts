export interface FileSharer {
  /** Opens the share sheet with a temporary file that holds `text`. */
  shareText(fileName: string, mimeType: string, text: string): Promise<void>;
  /** Streams `url` into a temporary file and opens the share sheet with it. */
  shareDownload(fileName: string, mimeType: string, url: string, token: string): Promise<void>;
  /** Deletes the temporary file of the latest share. */
  deleteSharedFiles(): Promise<void>;
}
