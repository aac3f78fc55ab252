import TextRecognition from '@react-native-ml-kit/text-recognition';
import { joinTextRows } from '../../domain/imports/textRows';
import type { TextRecognizer } from './textRecognizer';

export const deviceTextRecognizer: TextRecognizer = {
  async recognizeText(uri) {
    const result = await TextRecognition.recognize(uri);
    const lines = result.blocks.flatMap((block) => block.lines);
    const boundedLines = lines.flatMap(({ text, cornerPoints }) =>
      cornerPoints ? [{ text, corners: cornerPoints }] : [],
    );
    return (
      (boundedLines.length === lines.length ? joinTextRows(boundedLines) : result.text) || null
    );
  },
};
