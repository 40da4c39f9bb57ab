import { createTestContext } from '../../../../test/support/userContext';
import { sampleCollection } from '../../../data/collections/samples';
import { listDates } from '../../../domain/time/localDate';
import { readAllRecords } from '../readAllRecords';

const DATES = listDates({ from: '2026-12-01', to: '2026-12-31' });

function createDay(id) {
  return { id, series: { hr_ring: { 0: 60 } } };
}

function createSession(dates) {
  const listById = jest.fn(async (_collectionName, { afterId = '', pageSize }) =>
    dates
      .filter((id) => id > afterId)
      .slice(0, pageSize)
      .map((id) => ({ id, editedAt: 0, isDeleted: false, fields: createDay(id) })),
  );
  return { documents: { listById }, logError: jest.fn() };
}

it('reads each day once when the account and the phone overlap', async () => {
  const { context } = await createTestContext();
  await context.store.getRepository(sampleCollection).put(DATES.slice(7).map(createDay));
  const ids = [];

  await readAllRecords(context, createSession(DATES.slice(0, 25)), ({ records }) => {
    ids.push(...records.map(({ id }) => id));
  });

  expect(ids).toEqual(DATES);
});

it('requests the next page while onPage is pending', async () => {
  const { context } = await createTestContext();
  const session = createSession(DATES);

  void readAllRecords(context, session, () => new Promise(() => undefined));
  await new Promise(setImmediate);

  expect(session.documents.listById).toHaveBeenCalledTimes(2);
});
