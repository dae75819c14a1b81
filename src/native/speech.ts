import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';
import type { Speech } from '../adapters/feedback';
import type { Language } from '../domain/language';
import { findVoice } from './voices';

async function getVoiceOptions(language: Language): Promise<ExpoSpeech.SpeechOptions> {
  const voice = await findVoice(language);
  // On Android the library does not parse a region in `language`, so the identifier selects the voice.
  if (Platform.OS === 'android') return { language, voice: voice?.identifier };
  // The iOS list includes novelty voices; a locale selects the user's default voice. The system's own
  // audio session ducks other audio and handles interruptions.
  return { language: voice?.language ?? language, useApplicationAudioSession: false };
}

export function createSpeech(): Speech {
  let stopCount = 0;

  return {
    maxTextLength: ExpoSpeech.maxSpeechInputLength,
    hasVoice: async (language) => (await findVoice(language)) !== undefined,
    async speak(text, language) {
      const initialStopCount = stopCount;
      const voiceOptions = await getVoiceOptions(language);
      const wasStopped = stopCount !== initialStopCount;
      if (wasStopped) return;
      await new Promise<void>((resolve, reject) => {
        ExpoSpeech.speak(text, { ...voiceOptions, onDone: resolve, onStopped: resolve, onError: reject });
      });
    },
    stop() {
      stopCount += 1;
      return ExpoSpeech.stop();
    },
  };
}
