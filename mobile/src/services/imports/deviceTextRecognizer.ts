export const deviceTextRecognizer = { recognizeText: () => Promise.resolve(null) };
