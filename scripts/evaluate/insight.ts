/** @file Compares the topic classifier with the labelled questions in `insight/questions.json`. */

import { z } from 'zod';

import { localeSchema } from '../../src/domain/account/locale';
import { classifyQuestion } from '../../src/domain/insight/classifier/classifyQuestion';
import { roundToDecimals } from '../../src/domain/math/arithmetic';
import { readDataFile } from './support/dataset';

const questionsSchema = z
  .array(z.object({ locale: localeSchema, question: z.string(), expectedTopic: z.string() }))
  .min(1);

const questions = readDataFile('insight/questions.json', questionsSchema);
const mismatches = questions
  .map((entry) => ({ ...entry, ...classifyQuestion(entry.question, entry.locale) }))
  .filter(({ topic, expectedTopic }) => topic !== expectedTopic);

for (const { question, topic, isUncertain, expectedTopic } of mismatches) {
  const received = isUncertain ? `${topic} (uncertain)` : topic;
  console.error(`expected ${expectedTopic}, received ${received}: ${question}`);
}
console.log(
  JSON.stringify({
    questionCount: questions.length,
    topicAccuracyPct: roundToDecimals(100 * (1 - mismatches.length / questions.length), 1),
    missedEmergencyCount: mismatches.filter(({ expectedTopic }) => expectedTopic === 'emergency')
      .length,
  }),
);
