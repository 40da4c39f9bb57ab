/** @file Selects the topic of a question from its concepts. The safety rules come first. */

import type { Locale } from '../../account/locale';
import { SAFETY_TOPICS, SUBJECTS, type Subject, type Topic } from '../topic';
import { parseMessage, parseSpan, type TextSpan } from './parseMessage';
import { isRoutineText, selectSafetyTopic } from './safetyRules';

type TopicSelection = { topic: Topic; subject: Subject | null };

export type Classification = TopicSelection & {
  asksForCause: boolean;
  isFollowUp: boolean;
  /** An emergency cannot be excluded, so the answer must include the emergency direction. */
  isUncertain: boolean;
};

/** What a follow-up refers to before the first question. */
const SUMMARY_SELECTION: TopicSelection = { topic: 'score', subject: 'score' };

/** These outrank `unrelated`. A score, a depth or a temperature can belong to something else. */
const SLEEP_ONLY_CONCEPTS = ['sleep', 'hrv', 'spo2', 'heartRate', 'awakenings'] as const;

/** Returns null when the topic is that of the previous answer. */
function selectTopic(
  { hasAny }: TextSpan,
  subject: Subject | null,
  previousTopic: Topic,
): Topic | null {
  const namesSleep = subject !== null || hasAny('sleep');
  if (SAFETY_TOPICS.includes(previousTopic) && hasAny('nextStep') && !namesSleep) return null;
  if (hasAny('task') || (hasAny('unrelated') && !hasAny(...SLEEP_ONLY_CONCEPTS)))
    return 'outOfScope';
  if (hasAny('advice') || (hasAny('method') && (namesSleep || hasAny('followUp', 'overview'))))
    return 'advice';
  if (subject) return subject;
  if (hasAny('comparison')) return 'comparison';
  if (hasAny('followUp') && !hasAny('sleep')) return null;
  if (hasAny('habit')) return 'advice';
  if (hasAny('sleep') && hasAny('amount')) return 'duration';
  return hasAny('sleep', 'overview') ? 'score' : 'outOfScope';
}

export function classifyQuestion(
  question: string,
  locale: Locale,
  previous: TopicSelection = SUMMARY_SELECTION,
): Classification {
  const span = parseSpan(question, locale);
  const namedSubject = SUBJECTS.find((subject) => span.hasAny(subject)) ?? null;
  const impliedSubject = span.hasAny('followUp') ? previous.subject : null;
  const topic =
    selectSafetyTopic(parseMessage(question, locale)) ??
    selectTopic(span, namedSubject, previous.topic);
  const flags = {
    asksForCause: span.hasAny('cause'),
    isFollowUp: topic === null,
    isUncertain: !isRoutineText(span) || previous.topic === 'emergency',
  };
  if (topic === null) return { topic: previous.topic, subject: previous.subject, ...flags };
  const subject =
    topic === 'advice'
      ? (namedSubject ?? impliedSubject)
      : (SUBJECTS.find((candidate) => candidate === topic) ?? null);
  return { topic, subject, ...flags };
}
