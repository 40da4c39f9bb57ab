import insight from '../../../../test/rules/fixtures/insights.json';
import medication from '../../../../test/rules/fixtures/medications.json';
import { readSharedArchive } from '../../../../test/support/exportArchive';
import { createTestContext } from '../../../../test/support/userContext';
import { insightCollection } from '../../../data/collections/insights';
import { medicationCollection } from '../../../data/collections/medications';
import { sleepSessionCollection } from '../../../data/collections/sleepSessions';
import { NEW_MEDICATION_FIELDS } from '../../../domain/medications/medication';
import { MS_PER_DAY } from '../../../domain/time/units';
import { readAllRecords } from '../../accountSync/readAllRecords';
import { createHistoryService } from '../../history/historyService';
import { createMedicationService } from '../../medications/medicationService';
import { findOrCreateTag, removeCustomTag, setNightTag } from '../../patterns/tagWriter';
import { createDataExportService } from '../dataExportService';

const SLEEP_RANGE = {
  start: Date.parse('2027-01-07T22:00Z'),
  end: Date.parse('2027-01-08T06:00Z'),
};

let context;
let controls;

beforeEach(async () => {
  ({ context, controls } = await createTestContext());
});

async function exportFiles() {
  const accountSync = {
    readAllRecords: async (onPage) => ({ isComplete: await readAllRecords(context, null, onPage) }),
  };
  await createDataExportService(context, { accountSync }).exportData({
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
  return readSharedArchive(controls);
}

async function exportCsvLines(name) {
  return (await exportFiles())[`csv/${name}.csv`].trim().split('\r\n');
}

describe('sleeps', () => {
  async function importSleep() {
    const history = createHistoryService(context);
    const stages = [{ ...SLEEP_RANGE, stage: 'light' }];
    const sleepRecords = [{ ...SLEEP_RANGE, utcOffsetMin: 60, stages }];
    await history.importRingHistory({ samples: [], sleepRecords });
    const [{ id }] = await context.store.getRepository(sleepSessionCollection).list();
    return { history, id };
  }

  it.each(['csv/sleeps.csv', 'json/sleeps.json'])('applies a correction in %s', async (path) => {
    const { history, id } = await importSleep();
    await history.correctSleep(id, { ...SLEEP_RANGE, end: Date.parse('2027-01-08T05:00Z') });

    const { [path]: text } = await exportFiles();

    expect(text).toContain('2027-01-08T05:00:00.000Z');
    expect(text).not.toContain('2027-01-08T06:00:00.000Z');
  });

  it('omits a deleted sleep', async () => {
    const { history, id } = await importSleep();

    await history.deleteSleep(id);

    expect(Object.keys(await exportFiles())).not.toContain('csv/sleeps.csv');
  });
});

describe('tags', () => {
  async function tagNight() {
    const customTagId = await findOrCreateTag(context, 'Sauna');
    for (const tagId of ['lateCaffeine', customTagId]) {
      await setNightTag(context.store, { wakeDate: '2027-01-08', tagId, isSelected: true });
    }
    return customTagId;
  }

  it('writes one named row per night and tag', async () => {
    const customTagId = await tagNight();

    expect(await exportCsvLines('nightTags')).toEqual([
      'wakeDate,tag,tagId',
      '2027-01-08,Late caffeine,lateCaffeine',
      `2027-01-08,Sauna,${customTagId}`,
    ]);
  });

  it('omits a deleted tag', async () => {
    await removeCustomTag(context.store, await tagNight());

    expect((await exportCsvLines('nightTags')).slice(1)).toEqual([
      '2027-01-08,Late caffeine,lateCaffeine',
    ]);
  });
});

describe('medications', () => {
  it('writes the times and weekdays of a schedule as text', async () => {
    await context.store.getRepository(medicationCollection).put([medication]);

    expect(await exportCsvLines('medications')).toEqual([
      'name,dose,times,days,active,effectiveFrom,medicationId',
      `Iron,25 mg,"07:00, 19:00","Tue, Thu, Sat",true,2027-01-08T08:00:00.000Z,${medication.id}`,
    ]);
  });

  it('lists a missed dose beside a taken one', async () => {
    const medications = createMedicationService(context);
    const id = await medications.add({ ...NEW_MEDICATION_FIELDS, name: 'Iron', dose: '25 mg' });
    await controls.clock.advance(2 * MS_PER_DAY);

    await medications.markDose(`2027-01-10T08:00_${id}`, 'taken');

    expect(await exportCsvLines('doses')).toEqual([
      'date,time,name,amount,status,loggedAt,medicationId',
      `2027-01-09,08:00,Iron,25 mg,autoSkipped,,${id}`,
      `2027-01-10,08:00,Iron,25 mg,taken,2027-01-10T08:30:00.000Z,${id}`,
    ]);
  });

  it('lists each dose once across pages', async () => {
    await createMedicationService(context).add({ ...NEW_MEDICATION_FIELDS, name: 'Iron' });

    await controls.clock.advance(40 * MS_PER_DAY);

    expect((await exportCsvLines('doses')).slice(1)).toHaveLength(40);
  });
});

describe('insights', () => {
  beforeEach(() => context.store.getRepository(insightCollection).put([insight]));

  it('writes the summary without its inputs', async () => {
    expect(await exportCsvLines('insights')).toEqual([
      'sleepId,summary,source',
      '2027-01-07T22:00,A solid night.,explainer',
    ]);
  });

  it('writes one plain-text row per message', async () => {
    expect(await exportCsvLines('insights.messages')).toEqual([
      'sleepId,time,role,text',
      '2027-01-07T22:00,2027-01-08T08:00:00.000Z,user,How much deep sleep?',
      '2027-01-07T22:00,2027-01-08T08:00:00.000Z,assistant,You got 1h 20m of deep sleep.',
    ]);
  });
});
