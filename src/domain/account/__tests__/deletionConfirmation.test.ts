import { createConfirmationSchema } from '../deletionConfirmation';

it.each([
  ['DELETE', ' Delete ', true],
  ['DELETE', 'ｄｅｌｅｔｅ', true],
  ['ELIMINAR', 'eliminar', true],
  ['删除', '删\u3000除', true],
  ['DELETE', '', false],
  ['DELETE', 'do not delete', false],
  ['ELIMINAR', 'DELETE', false],
])('with the word %s, %j is accepted: %s', (word, confirmation, expectedSuccess) => {
  expect(createConfirmationSchema(word).safeParse({ confirmation }).success).toBe(expectedSuccess);
});
