/** @file Ranks what was unusual about a night, and what cost its score the most. */

import { greatest, sort } from 'd3-array';

import { SCORE_COMPONENTS, SCORE_WEIGHTS_PCT, type ScoreComponent } from '../../sleep/sleepScore';
import type { Comparison, InsightContext } from '../insightContext';
import type { Subject } from '../topic';
import type { FindingName } from './phrases/Phrases';

type Direction = 'above' | 'below';

export type Finding = Comparison & { name: FindingName; value: number; position: Direction };

/** `weight` is lower for the values that the ring measures less reliably. */
const FINDING_RULES: Record<FindingName, { adverse: Direction; weight: number; subject: Subject }> =
  {
    asleep: { adverse: 'below', weight: 1.3, subject: 'duration' },
    onset: { adverse: 'above', weight: 1, subject: 'latency' },
    deep: { adverse: 'below', weight: 1, subject: 'deep' },
    rem: { adverse: 'below', weight: 1, subject: 'rem' },
    awake: { adverse: 'above', weight: 1, subject: 'awakenings' },
    restingHr: { adverse: 'above', weight: 1, subject: 'heartRate' },
    hrv: { adverse: 'below', weight: 0.7, subject: 'hrv' },
    spo2: { adverse: 'below', weight: 0.7, subject: 'spo2' },
    resp: { adverse: 'above', weight: 0.7, subject: 'breathing' },
    temp: { adverse: 'above', weight: 0.7, subject: 'temperature' },
  };

const FINDING_NAMES = Object.keys(FINDING_RULES) as FindingName[];

export const COMPONENT_SUBJECTS: Record<ScoreComponent, Subject> = {
  duration: 'duration',
  efficiency: 'awakenings',
  deep: 'deep',
  rem: 'rem',
  latency: 'latency',
  restfulness: 'awakenings',
};

function getSalience({ name, spreadCount }: Finding): number {
  return spreadCount * FINDING_RULES[name].weight;
}

export function hasBaseline({ facts }: InsightContext): boolean {
  return Boolean(facts.asleep?.comparison);
}

export function getFindingSubject({ name }: Finding): Subject {
  return FINDING_RULES[name].subject;
}

/** The `maxCount` most unusual facts, in reading order: duration, timing, stages, vitals. */
export function listFindings({ facts }: InsightContext, maxCount: number): Finding[] {
  const findings = FINDING_NAMES.flatMap((name): Finding[] => {
    const fact = facts[name];
    if (!fact?.comparison || fact.comparison.position === 'usual') return [];
    return [{ ...fact.comparison, name, value: fact.value, position: fact.comparison.position }];
  });
  const topFindings = sort(findings, (finding) => -getSalience(finding)).slice(0, maxCount);
  return findings.filter((finding) => topFindings.includes(finding));
}

export function findAdverseFinding(findings: readonly Finding[]): Finding | undefined {
  return greatest(
    findings.filter(({ name, position }) => position === FINDING_RULES[name].adverse),
    getSalience,
  );
}

/** The measured component that lost the most weighted points. Undefined when none lost any. */
export function findWeakestComponent({ components }: InsightContext): ScoreComponent | undefined {
  const getLoss = (name: ScoreComponent): number =>
    SCORE_WEIGHTS_PCT[name] * (100 - (components[name] ?? 100));
  return greatest(
    SCORE_COMPONENTS.filter((name) => getLoss(name) > 0),
    getLoss,
  );
}
