/** @file Classifies the ring's 0-100 stress value. */

const MODERATE_MIN_STRESS = 30;
const HIGH_MIN_STRESS = 60;

export function getStressLevel(stress: number): 'relaxed' | 'moderate' | 'high' {
  if (stress >= HIGH_MIN_STRESS) return 'high';
  return stress >= MODERATE_MIN_STRESS ? 'moderate' : 'relaxed';
}
