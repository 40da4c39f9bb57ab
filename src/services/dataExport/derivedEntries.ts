/** @file Reads sleeps, doses and tags as the app shows them, which their stored records do not. */

import { min } from 'd3-array';
import { z } from 'zod';

import { sleepSessionCollection } from '../../data/collections/sleepSessions';
import { nightTagsCollection } from '../../data/collections/tags';
import type { LocalStore } from '../../data/store/localStore';
import { listRecordTables } from '../../domain/dataExport/recordTables';
import type { Dose } from '../../domain/medications/dose';
import { getCreationTime } from '../../domain/medications/medication';
import type { Sleep } from '../../domain/sleep/resolveSleeps';
import { sleepSessionSchema } from '../../domain/sleep/sleepSession';
import { addDays, getUtcDate } from '../../domain/time/localDate';
import { splitDateRange } from '../../domain/time/ranges';
import { getToday } from '../../utils/today';
import { loadDoses, loadMedications } from '../medications/medicationReader';
import { getTagName, loadTags } from '../patterns/tagReader';
import { readSleeps } from '../sleep/sleepReader';
import type { UserContext } from '../UserContext';
import type { ExportEntry } from './exportEntry';

const PAGE_DAY_COUNT = 14;
const DOSE_COLUMNS = [
  'date',
  'time',
  'name',
  'amount',
  'status',
  'loggedAt',
  'medicationId',
] as const;

const sleepSchema = sleepSessionSchema.extend({ isCorrected: z.boolean() });

type Context = Pick<UserContext, 'platform' | 'language' | 'store'>;
type PageReader = () => Promise<ExportEntry[]>;

function createSleepEntry(sleep: Sleep): ExportEntry {
  return { fileName: 'sleeps', tables: listRecordTables(sleepSchema, sleep), jsonRecord: sleep };
}

function createDoseEntry(dose: Dose): ExportEntry {
  const row = DOSE_COLUMNS.map((column) => dose[column]);
  const table = { suffix: '', columns: [...DOSE_COLUMNS], rows: [row] };
  return { fileName: 'doses', tables: [table], jsonRecord: null };
}

async function listSleepPageReaders({ store }: Context): Promise<PageReader[]> {
  const repository = store.getRepository(sleepSessionCollection);
  const [first] = await repository.list({ limit: 1 });
  const [last] = await repository.list({ limit: 1, order: 'descending' });
  if (!first || !last) return [];
  // A correction can move a wake date by one day.
  const range = { from: addDays(first.date, -1), to: addDays(last.date, 1) };
  return splitDateRange(range, PAGE_DAY_COUNT).map(
    (dates) => async () => (await readSleeps(store, dates)).map(createSleepEntry),
  );
}

/** A missed dose has no stored record: it follows from the schedule. */
async function listDosePageReaders({ platform: { clock }, store }: Context): Promise<PageReader[]> {
  const firstCreationTime = min(await loadMedications(store), getCreationTime);
  if (firstCreationTime === undefined) return [];
  const range = { from: addDays(getUtcDate(firstCreationTime), -1), to: getToday(clock) };
  return splitDateRange(range, PAGE_DAY_COUNT).map(
    (dates) => async () => (await loadDoses(store, clock, dates)).map(createDoseEntry),
  );
}

/** A night keeps the id of a deleted tag, which yields no row. */
async function readTagEntries({ language, store }: Context): Promise<ExportEntry[]> {
  const tags = await loadTags(store);
  const namesById = new Map(tags.map((tag) => [tag.id, getTagName(tag, language.i18n.t)]));
  const nights = await store.getRepository(nightTagsCollection).list();

  function* generateRows(): Generator<unknown[]> {
    for (const { id: wakeDate, tagIds } of nights) {
      yield* tagIds
        .filter((id) => namesById.has(id))
        .map((id) => [wakeDate, namesById.get(id), id]);
    }
  }

  const table = { suffix: '', columns: ['wakeDate', 'tag', 'tagId'], rows: generateRows() };
  return [{ fileName: nightTagsCollection.name, tables: [table], jsonRecord: null }];
}

/** Cached, ten years of records would evict the screens' data and lengthen garbage collections. */
function createUncachedStore(store: LocalStore): LocalStore {
  return {
    ...store,
    getRepository(collection) {
      const repository = store.getRepository(collection);
      return {
        ...repository,
        list: (options) => repository.list({ ...options, shouldBypassCache: true }),
      };
    },
  };
}

export async function listDerivedPageReaders(userContext: Context): Promise<PageReader[]> {
  const context = { ...userContext, store: createUncachedStore(userContext.store) };
  return [
    ...(await listSleepPageReaders(context)),
    ...(await listDosePageReaders(context)),
    () => readTagEntries(context),
  ];
}
