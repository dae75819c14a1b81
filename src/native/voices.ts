import { getAvailableVoicesAsync, type Voice } from 'expo-speech';
import type { Language } from '../domain/language';

const PREFERRED_LOCALES: Record<Language, string[]> = {
  en: ['en-CA', 'en-US'],
  fr: ['fr-CA'],
  es: ['es-419', 'es-MX', 'es-US', 'es-CO', 'es-AR', 'es-CL'],
  ar: [],
};
const MAX_RETRY_COUNT = 4;
const RETRY_DELAY_MS = 250;

/** An Android engine can report no voices while it is still starting. */
async function listVoices(): Promise<Voice[]> {
  let voices = await getAvailableVoicesAsync();
  for (let retryCount = 0; voices.length === 0 && retryCount < MAX_RETRY_COUNT; retryCount += 1) {
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    voices = await getAvailableVoicesAsync();
  }
  return voices;
}

/** Returns an on-device voice for `language`, in a preferred locale where there is one. */
export async function findVoice(language: Language): Promise<Voice | undefined> {
  // Google's Android engine names its server-side voices `*-network`.
  const voices = (await listVoices()).filter(
    (voice) => voice.language.split('-')[0] === language && !voice.identifier.endsWith('-network'),
  );
  const preferredVoices = PREFERRED_LOCALES[language].flatMap((locale) =>
    voices.filter((voice) => voice.language === locale),
  );
  return preferredVoices[0] ?? voices[0];
}
