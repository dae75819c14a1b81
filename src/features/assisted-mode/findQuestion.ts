import type { ReportQuestion } from '../../catalog/schema';
import { createTermPattern, normalizePageText } from './pageText';

const INTERROGATIVE_WEIGHT = 2;

/** A term scores one point for each of its ` + ` parts, and only when `text` holds all of them. */
function scoreTerm(text: string, term: string): number {
  const parts = term.split(' + ');
  return parts.every((part) => new RegExp(createTermPattern(part)).test(text)) ? parts.length : 0;
}

function scoreQuestion(text: string, { keyTerms }: ReportQuestion): number {
  return [...keyTerms.en, ...keyTerms.fr].reduce((score, term) => score + scoreTerm(text, term), 0);
}

function getInterrogativeText(text: string): string {
  const sentences = text.match(/[^.!?]+[.!?]?/g) ?? [];
  return sentences.filter((sentence) => sentence.endsWith('?')).join(' ');
}

/**
 * Returns the question whose key terms score highest in `pageText`, or null on a tie or no match.
 * Terms in an interrogative sentence score extra, because help text mentions other questions' subjects.
 */
export function findQuestion(pageText: string, questions: ReportQuestion[]): ReportQuestion | null {
  const text = normalizePageText(pageText).replace(/\n/g, ' ');
  const interrogativeText = getInterrogativeText(text);
  const [best, secondBest] = questions
    .map((question) => ({
      question,
      score:
        scoreQuestion(text, question) + INTERROGATIVE_WEIGHT * scoreQuestion(interrogativeText, question),
    }))
    .sort((left, right) => right.score - left.score);
  return best && best.score > (secondBest?.score ?? 0) ? best.question : null;
}
