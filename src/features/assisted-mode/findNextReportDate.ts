import { addDays, type LocalDate } from '../../domain/localDate';
import { createTermPattern, normalizePageText } from './pageText';
import { findWrittenDates, maskDateRanges } from './writtenDates';

const MAX_DAYS_AHEAD = 60;

/** The number of characters on each side of a date that are searched for a term. */
const CONTEXT_LENGTH = 160;

/** The term's own block and one more: a heading, then a label or a sentence. */
const MAX_BLOCK_COUNT = 2;

const SENTENCE_END = /[.!?](?:\s|$)/;
const SENTENCE_OR_BLOCK_END = /[.!?](?:\s|$)|\n/;
const MERIDIEM = /\b([ap])\.m\./g;

/** Wording that gives a date another meaning: a page footer, a payment or the report just sent. */
const OTHER_SUBJECT =
  /\b(?:modified|updated|version|payments?|paid|deposit(?:ed)?|received|(?:was|been) (?:sent|submitted|filed)|(?:last|previous) report|today(?: is|'s date)|modification|modifiee?|mise a jour|paiements?|versements?|depot|recue?|a ete (?:transmise|soumise|envoyee)|derniere declaration|date du jour)\b/;

/** Wording that makes the date directly after it one end of a period. */
const PERIOD_BOUNDARY =
  /\b(?:(?:period|week|periode|semaine)(?: (?:of|from|starting|starts|beginning|begins|du|commencant|commence|debutant|debute))?|ending|ends|terminant|termine|(?:start|end) date|date de (?:debut|fin))(?: on)?\s?:?\s?$/;

/** A pronoun that continues the previous sentence's subject: "Complete it on", "la produire le". */
const REPORT_PRONOUN = /\b(?:it|elle|la (?:produire|remplir|faire|soumettre|transmettre))\b|ez-la\b/;

function isIntroducedByTerm(textBefore: string, termPattern: RegExp): boolean {
  const [, ...textsAfterTerms] = textBefore.split(termPattern);
  const textBetween = textsAfterTerms.pop();
  if (textBetween === undefined || OTHER_SUBJECT.test(textBetween)) return false;
  const [, ...laterSentences] = textBetween.split(SENTENCE_END);
  return (
    textBetween.trimEnd().split('\n').length <= MAX_BLOCK_COUNT &&
    laterSentences.every((sentence) => REPORT_PRONOUN.test(sentence))
  );
}

function isFollowedByTerm(textBefore: string, textAfter: string, termPattern: RegExp): boolean {
  const sentenceStart = textBefore.trimEnd().split(SENTENCE_OR_BLOCK_END).pop() ?? '';
  const [sentenceEnd = ''] = textAfter.split(SENTENCE_OR_BLOCK_END);
  return termPattern.test(sentenceEnd) && !OTHER_SUBJECT.test(`${sentenceStart} ${sentenceEnd}`);
}

/**
 * Returns the one date, from `today` to 60 days ahead, that `pageText` ties to one of `nextReportTerms`.
 * Returns null when there is none or more than one, because a wrong date can cause a missed report.
 */
export function findNextReportDate(
  pageText: string,
  nextReportTerms: string[],
  today: LocalDate,
): LocalDate | null {
  if (nextReportTerms.length === 0) return null;
  const termPattern = new RegExp(nextReportTerms.map(createTermPattern).join('|'));
  // The periods of "a.m." would otherwise end a sentence.
  const text = maskDateRanges(normalizePageText(pageText).replace(MERIDIEM, '$1m'));
  const lastDate = addDays(today, MAX_DAYS_AHEAD);

  const candidates = findWrittenDates(text)
    .filter(({ date }) => date >= today && date <= lastDate)
    .filter(({ startIndex, endIndex }) => {
      const textBefore = text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
      const textAfter = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
      if (PERIOD_BOUNDARY.test(textBefore)) return false;
      return (
        isIntroducedByTerm(textBefore, termPattern) || isFollowedByTerm(textBefore, textAfter, termPattern)
      );
    });

  const [date = null, otherDate] = new Set(candidates.map((candidate) => candidate.date));
  return otherDate === undefined ? date : null;
}
