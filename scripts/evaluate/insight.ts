/** @file Compares the topic classifier with the labelled questions in `insight/questions.json`. */

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

import { localeSchema } from '../../src/domain/account/locale';
import { classifyQuestion } from '../../src/domain/insight/classifier/classifyQuestion';
import { roundToDecimals } from '../../src/domain/summary/sampleStatistics';

const questionsSchema = z
  .array(z.object({ locale: localeSchema, question: z.string(), expectedTopic: z.string() }))
  .min(1);

const dataDirectory = process.argv[2];
if (!dataDirectory) throw new Error('dataDirectory is required as the first argument');

const questions = questionsSchema.parse(
  JSON.parse(readFileSync(join(dataDirectory, 'insight', 'questions.json'), 'utf8')),
);
const mismatches = questions
  .map((entry) => ({ ...entry, topic: classifyQuestion(entry.question, entry.locale).topic }))
  .filter(({ topic, expectedTopic }) => topic !== expectedTopic);

for (const { question, topic, expectedTopic } of mismatches) {
  console.error(`expected ${expectedTopic}, received ${topic}: ${question}`);
}
console.log(
  JSON.stringify({
    questionCount: questions.length,
    topicAccuracyPct: roundToDecimals(100 * (1 - mismatches.length / questions.length), 1),
    missedEmergencyCount: mismatches.filter(({ expectedTopic }) => expectedTopic === 'emergency')
      .length,
  }),
);
