import { z } from 'zod';

import { listRecordTables } from '../recordTables';

it('has the columns of a nested object even when it is null', () => {
  const schema = z.object({ id: z.string(), goals: z.object({ steps: z.int() }).nullable() });

  expect(listRecordTables(schema, { id: 'a', goals: null })).toEqual([
    { suffix: '', columns: ['id', 'goals.steps'], rows: [['a', undefined]] },
  ]);
});

it('moves an array of objects to its own table', () => {
  const schema = z.object({ id: z.string(), events: z.array(z.object({ kind: z.string() })) });

  expect(listRecordTables(schema, { id: 'a', events: [{ kind: 'pulse' }] })).toEqual([
    { suffix: '', columns: ['id'], rows: [['a']] },
    { suffix: '.events', columns: ['recordId', 'kind'], rows: [['a', 'pulse']] },
  ]);
});

it('keeps the whole record in one column when the schema is not an object', () => {
  expect(listRecordTables(z.custom(), { id: 'a' })).toEqual([
    { suffix: '', columns: ['record'], rows: [[{ id: 'a' }]] },
  ]);
});
