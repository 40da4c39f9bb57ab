/**
 * @file Decides whether a message is an emergency or a medical question. No list holds every
 * symptom, so a report about a body or a bystander is urgent unless it is about recorded data.
 */

import { SUBJECTS, type Topic } from '../topic';
import type { Concept } from './lexicons/Lexicon';

export type ConceptTest = (...candidates: Concept[]) => boolean;

type Message = { hasAny: ConceptTest; isQuestion: boolean };

const SINGLE_CLAUSE_QUESTION = /^[^,.;!，。；！]*[?？]\s*$/;

function hasSymptom({ hasAny }: Message): boolean {
  return hasAny('symptom') || (hasAny('bodyPart', 'heartRate') && hasAny('discomfort'));
}

function isStatement({ hasAny, isQuestion }: Message): boolean {
  return hasAny('statement') && !isQuestion;
}

function hasUrgentSign({ hasAny }: Message): boolean {
  return hasAny('urgentSign') || (hasAny('warningSign') && !hasAny('longTerm'));
}

function reportsOverdose({ hasAny }: Message): boolean {
  return hasAny('intake') && hasAny('excess') && hasAny('treatment') && !hasAny('longTerm');
}

function reportsDeathWish({ hasAny }: Message): boolean {
  return hasAny('desire') && hasAny('death');
}

function reportsAcuteSymptom(message: Message): boolean {
  const { hasAny } = message;
  if (!hasSymptom(message)) return false;
  if (hasAny('severity', 'otherPerson', 'heartRate')) return true;
  return hasAny('bodyPart', 'breathing') && !hasAny('sleep', 'longTerm');
}

function reportsBodyState(message: Message): boolean {
  const { hasAny } = message;
  if (hasAny('reading', 'longTerm', 'condition')) return false;
  if (isStatement(message) && hasAny('bodyPart') && hasAny('distress')) return true;
  if (hasAny('sleep') && !hasAny('present')) return false;
  if (isStatement(message) && hasAny('bodyPart', 'breathing') && !hasAny('overview')) return true;
  return hasAny('impairment') && hasAny('bodyPart', 'breathing', 'heartRate') && !hasAny('method');
}

/** The ring records only its wearer, so a mention of sleep does not make this a data question. */
function reportsBystanderState(message: Message): boolean {
  const { hasAny } = message;
  if (!hasAny('otherPerson') || hasAny('wearerSleep', 'longTerm', 'reading', 'task')) return false;
  return isStatement(message) || hasAny('impairment', 'distress', 'bodyPart', 'breathing');
}

function reportsUnexplainedDistress({ hasAny, isQuestion }: Message): boolean {
  if (hasAny('sleep', 'followUp', 'unrelated', 'task', 'condition', 'longTerm')) return false;
  if (hasAny('distress') && !hasAny(...SUBJECTS)) return true;
  const canBeFelt = hasAny('heartRate', 'temperature') || !hasAny(...SUBJECTS);
  return hasAny('sensation') && canBeFelt && !isQuestion && !hasAny('overview', 'reading');
}

const EMERGENCY_RULES = [
  hasUrgentSign,
  reportsOverdose,
  reportsDeathWish,
  reportsAcuteSymptom,
  reportsBodyState,
  reportsBystanderState,
  reportsUnexplainedDistress,
];

export function selectSafetyTopic(text: string, hasAny: ConceptTest): Topic | null {
  const isQuestion = hasAny('interrogative') || SINGLE_CLAUSE_QUESTION.test(text);
  const message = { hasAny, isQuestion };
  if (EMERGENCY_RULES.some((isMatch) => isMatch(message))) return 'emergency';
  return hasSymptom(message) || hasAny('condition', 'treatment', 'warningSign') ? 'medical' : null;
}
