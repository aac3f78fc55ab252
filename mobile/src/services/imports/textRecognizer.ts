export interface TextRecognizer {
  /** Returns the text of the photo at `uri`, or null when this device cannot read it. */
  recognizeText(uri: string): Promise<string | null>;
}
