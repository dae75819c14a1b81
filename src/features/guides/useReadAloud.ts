import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useTranslator } from '../../i18n/translator';
import { splitForSpeech } from './splitForSpeech';

type ReadAloudState = { status: 'idle' | 'noVoice' | 'failed' } | { status: 'reading'; passageIndex: number };

interface ReadAloud {
  state: ReadAloudState;
  startReading: () => void;
  stopReading: () => void;
  dismissProblem: () => void;
}

/** Reads `passages` in order with the system voice, and stops when the screen loses focus. */
export function useReadAloud(passages: string[]): ReadAloud {
  const { speech } = useAdapters();
  const { language } = useTranslator();
  const [state, setState] = useState<ReadAloudState>({ status: 'idle' });
  const currentRunRef = useRef<symbol | null>(null);

  const stopReading = useCallback((): void => {
    if (currentRunRef.current === null) return;
    currentRunRef.current = null;
    setState({ status: 'idle' });
    speech.stop().catch(() => setState({ status: 'failed' }));
  }, [speech]);

  useFocusEffect(useCallback(() => stopReading, [stopReading]));

  async function readPassages(run: symbol): Promise<'idle' | 'noVoice'> {
    if (!(await speech.hasVoice(language))) return 'noVoice';
    for (const [passageIndex, passage] of passages.entries()) {
      for (const utterance of splitForSpeech(passage, speech.maxTextLength)) {
        if (currentRunRef.current !== run) return 'idle';
        setState({ status: 'reading', passageIndex });
        await speech.speak(utterance, language);
      }
    }
    return 'idle';
  }

  async function startReading(): Promise<void> {
    const run = Symbol('run');
    currentRunRef.current = run;
    setState({ status: 'reading', passageIndex: 0 });
    const status = await readPassages(run).catch(() => 'failed' as const);
    if (currentRunRef.current !== run) return;
    currentRunRef.current = null;
    setState({ status });
  }

  return {
    state,
    startReading: () => void startReading(),
    stopReading,
    dismissProblem: () => setState({ status: 'idle' }),
  };
}
