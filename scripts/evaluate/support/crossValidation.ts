/** @file Leave-one-subject-out cross-validation of a parameter grid. */

import { greatest } from 'd3-array';

/**
 * `outcomesByCandidate` holds every subject's outcomes for each parameter candidate. Returns each
 * subject's outcomes under the candidate with the highest score on all other subjects.
 */
export function crossValidate<Outcome extends { subjectId: string }>(
  outcomesByCandidate: Outcome[][],
  calculateScore: (outcomes: Outcome[]) => number,
): Outcome[] {
  const subjectIds = new Set(outcomesByCandidate[0]?.map(({ subjectId }) => subjectId));
  return [...subjectIds].flatMap((heldOutId) => {
    const bestOutcomes = greatest(outcomesByCandidate, (outcomes) =>
      calculateScore(outcomes.filter(({ subjectId }) => subjectId !== heldOutId)),
    );
    return bestOutcomes?.filter(({ subjectId }) => subjectId === heldOutId) ?? [];
  });
}
