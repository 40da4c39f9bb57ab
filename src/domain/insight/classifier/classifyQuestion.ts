/** @file Selects the topic of a question from its concepts. The safety rules come first. */

import type { Locale } from '../../account/locale';
import { SUBJECTS, type Subject, type Topic } from '../topic';
import { findConcepts } from './findConcepts';
import type { Concept } from './lexicons/Lexicon';

type TopicSelection = { topic: Topic; subject: Subject | null };

export type Classification = TopicSelection & { asksForCause: boolean; isFollowUp: boolean };

/** What a follow-up refers to before the first question. */
const SUMMARY_SELECTION: TopicSelection = { topic: 'score', subject: 'score' };

type ConceptTest = (...candidates: Concept[]) => boolean;

/** `isRecognized` is true for a question about sleep or about a known unrelated matter. */
function selectSafetyTopic(hasAny: ConceptTest, isRecognized: boolean): Topic | null {
  const hasSymptom = hasAny('symptom') || (hasAny('bodyPart', 'heartRate') && hasAny('discomfort'));
  const isCurrent = !hasAny('sleep', 'longTerm');
  const hasImpairment = hasAny('impairment') && !hasAny('condition', 'advice', 'method', 'reading');
  const affectsBody = hasAny('bodyPart', 'heartRate', 'breathing', 'otherPerson');
  const isEmergency =
    hasAny('urgentSign') ||
    (hasAny('warningSign') && !hasAny('longTerm')) ||
    (hasSymptom && hasAny('severity', 'otherPerson', 'heartRate')) ||
    ((hasSymptom || hasImpairment) && affectsBody && isCurrent) ||
    (hasAny('distress') && !isRecognized && !hasAny('condition', 'longTerm'));
  if (isEmergency) return 'emergency';
  return hasSymptom || hasAny('condition', 'treatment', 'warningSign') ? 'medical' : null;
}

/** Returns null when the topic is that of the previous answer. */
function selectTopic(concepts: Set<Concept>, subject: Subject | null): Topic | null {
  const hasAny: ConceptTest = (...candidates) =>
    candidates.some((concept) => concepts.has(concept));
  const isAboutSleep = subject !== null || hasAny('sleep', 'followUp');
  const isUnrelated = hasAny('task') || (hasAny('unrelated') && !hasAny('sleep'));
  const safetyTopic = selectSafetyTopic(hasAny, isAboutSleep || isUnrelated);

  if (safetyTopic) return safetyTopic;
  if (isUnrelated) return 'outOfScope';
  if (hasAny('advice') || (hasAny('method') && (isAboutSleep || hasAny('overview'))))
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
  const concepts = findConcepts(question, locale);
  const namedSubject = SUBJECTS.find((subject) => concepts.has(subject)) ?? null;
  const impliedSubject = concepts.has('followUp') ? previous.subject : null;
  const topic = selectTopic(concepts, namedSubject);
  const asksForCause = concepts.has('cause');
  if (topic === null) {
    return { topic: previous.topic, subject: previous.subject, asksForCause, isFollowUp: true };
  }
  const subject =
    topic === 'advice'
      ? (namedSubject ?? impliedSubject)
      : (SUBJECTS.find((candidate) => candidate === topic) ?? null);
  return { topic, subject, asksForCause, isFollowUp: false };
}
