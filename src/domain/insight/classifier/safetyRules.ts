/**
 * @file Decides whether a message is an emergency or a medical question. No list holds every
 * symptom, so a statement that has no harmless interpretation is urgent.
 */

import { SUBJECTS, type Topic } from '../topic';
import type { Message, TextSpan } from './parseMessage';

const VITALS = ['heartRate', 'breathing', 'spo2', 'temperature'] as const;
/** Unlike a vital, none of these can describe a symptom. */
const SLEEP_CONCEPTS = ['sleep', 'hrv', 'rem', 'stages', 'score', 'latency', 'duration'] as const;
const DATA_CONCEPTS = [...SLEEP_CONCEPTS, 'wearerSleep', 'reading', 'overview'] as const;
const RISK_CONCEPTS = [
  'bodyPart',
  'discomfort',
  'distress',
  'impairment',
  'excess',
  'otherPerson',
  'present',
  'sensation',
  'severity',
] as const;

function hasSymptom({ hasAny }: TextSpan): boolean {
  return hasAny('symptom') || (hasAny('bodyPart', 'heartRate') && hasAny('discomfort'));
}

function isStatement({ hasAny, isQuestion }: TextSpan): boolean {
  return hasAny('statement', 'otherPerson') && !isQuestion;
}

function isLongTerm({ hasAny }: TextSpan): boolean {
  return hasAny('longTerm') && !hasAny('present');
}

function isMinorComplaint(span: TextSpan): boolean {
  if (span.hasAny('severity', 'impairment', 'distress')) return false;
  return span.hasAny('mildness') || isLongTerm(span);
}

function isMedical(span: TextSpan): boolean {
  return hasSymptom(span) || span.hasAny('condition', 'treatment', 'warningSign');
}

function hasUrgentSign(message: Message): boolean {
  const { hasAny } = message;
  if (hasAny('urgentSign')) return true;
  if (hasSymptom(message) && hasAny('severity', 'otherPerson', 'heartRate')) return true;
  const isOverdose = hasAny('intake') && hasAny('treatment') && hasAny('excess');
  return (isOverdose || hasAny('warningSign')) && !isLongTerm(message);
}

function reportsSymptom(span: TextSpan): boolean {
  if (isMinorComplaint(span)) return false;
  return hasSymptom(span) && span.hasAny('bodyPart', 'impairment', 'distress', ...VITALS);
}

function reportsBodyState(span: TextSpan): boolean {
  const { hasAny, hasNonRoutineWord } = span;
  if (hasAny('reading', 'condition', 'method') || isMinorComplaint(span)) return false;
  if (hasAny('bodyPart') && hasAny('impairment', 'distress', 'severity')) return true;
  if (hasAny('sleep', 'overview') && !hasAny('present')) return false;
  if (hasAny('breathing', 'heartRate') && hasAny('impairment')) return true;
  return isStatement(span) && (hasAny('bodyPart') || (hasAny('breathing') && hasNonRoutineWord));
}

/** The ring records only its wearer, so a mention of sleep does not make this a data question. */
function reportsBystanderState(span: TextSpan, message: Message): boolean {
  if (!span.hasAny('otherPerson') || span.hasAny('wearerSleep', 'reading', 'task')) return false;
  if (span.hasAny('impairment', 'distress', 'bodyPart')) return true;
  if (message.hasAny('wearerSleep', 'reading') || isLongTerm(message)) return false;
  return span.hasAny('breathing') || isStatement(span);
}

function reportsDistress({ hasAny, isQuestion, hasNonRoutineWord }: TextSpan): boolean {
  if (hasAny(...SLEEP_CONCEPTS, 'task')) return false;
  if (hasAny('distress') && !hasAny(...SUBJECTS, 'unrelated', 'condition')) return true;
  if (isQuestion || !hasNonRoutineWord || hasAny(...DATA_CONCEPTS)) return false;
  const isAcute = hasAny('impairment', 'condition') && hasAny('present', 'severity');
  return isAcute || hasAny('sensation', 'distress');
}

const SPAN_RULES = [reportsSymptom, reportsBodyState, reportsBystanderState, reportsDistress];

function asksAboutKnownTopic(span: TextSpan): boolean {
  if (isStatement(span) || span.hasAny('bodyPart')) return false;
  return span.hasAny(...SUBJECTS, 'comparison', 'habit', 'condition', 'treatment', 'unrelated');
}

function isUninterpreted(clause: TextSpan): boolean {
  const { hasAny, hasNonRoutineWord } = clause;
  if (!hasNonRoutineWord || hasAny('unrelated', 'smallTalk', 'task')) return false;
  return !hasAny(...SUBJECTS, 'mildness') || hasAny('present', 'severity', 'impairment');
}

/** The default for a statement that no lexicon interprets, such as an unlisted injury. */
function reportsUnknownEvent(message: Message): boolean {
  const { hasAny, clauses } = message;
  if (hasAny(...DATA_CONCEPTS, 'device') || clauses.some(asksAboutKnownTopic)) return false;
  if (isMedical(message) && isMinorComplaint(message)) return false;
  return clauses
    .filter(isUninterpreted)
    .some((clause) => isStatement(clause) || hasAny('nextStep', 'bodyPart'));
}

function isEmergency(message: Message): boolean {
  if (hasUrgentSign(message)) return true;
  // Each clause is also tested alone, so that a question about the night cannot mask it.
  const spans = [message, ...message.clauses];
  return (
    spans.some((span) => SPAN_RULES.some((isMatch) => isMatch(span, message))) ||
    reportsUnknownEvent(message)
  );
}

export function selectSafetyTopic(message: Message): Topic | null {
  if (isEmergency(message)) return 'emergency';
  return isMedical(message) ? 'medical' : null;
}

/** An allow-list: one word outside the routine vocabulary is enough to return false. */
export function isRoutineText(span: TextSpan): boolean {
  const statesVital = span.hasAny(...VITALS) && (isStatement(span) || span.hasNumber);
  return !span.hasNonRoutineWord && !span.hasAny(...RISK_CONCEPTS) && !statesVital;
}
