import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import type { AnswerRecognizer } from './answerRecognizer';
import { restorePlaybackMode } from './deviceAudioSession';
import { type Recognition, startRecognition } from './deviceRecognition';
import { listLocales, requestSpeechPermissions } from './deviceRecognizerSupport';
import { createTranscriptAccumulator } from './transcriptAccumulator';

export const deviceAnswerRecognizer: AnswerRecognizer = {
  isAvailable: () => recognizer.isRecognitionAvailable(),

  startListening(language, onPartialTranscript) {
    let recognition: Recognition | undefined;
    let isStopped = false;

    async function recognizeAnswer(): Promise<string> {
      if ((await requestSpeechPermissions()) !== 'granted') {
        throw new Error('The microphone permission is denied.');
      }
      const { installedLocales } = await listLocales();
      if (isStopped) return '';

      const transcript = createTranscriptAccumulator();
      recognition = startRecognition(
        {
          lang: language,
          interimResults: true,
          maxAlternatives: 1,
          requiresOnDeviceRecognition:
            recognizer.supportsOnDeviceRecognition() && installedLocales.includes(language),
        },
        {
          onResult(text, isFinal) {
            transcript.addResult(text, isFinal);
            onPartialTranscript(transcript.getText());
          },
        },
      );
      const { error } = await recognition.outcome;
      await restorePlaybackMode();
      if (error && !transcript.getText()) {
        throw new Error(`Speech recognition for language "${language}" failed with "${error}".`);
      }
      return transcript.getText();
    }

    return {
      transcript: recognizeAnswer(),
      stop() {
        isStopped = true;
        recognition?.stop();
      },
    };
  },
};
