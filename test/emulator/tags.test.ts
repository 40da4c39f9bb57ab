import { loadTagChoices } from '../../src/services/patterns/tagReader';
import {
  findOrCreateTag,
  removeCustomTag,
  setNightTag,
} from '../../src/services/patterns/tagWriter';
import {
  listAccountPaths,
  listStoredKeys,
  signInOtherPhone,
  signUpPhone,
} from '../support/accountPhones';
import { readSharedArchive } from '../support/exportArchive';

const WAKE_DATE = '2027-01-08';

async function uploadTagChoice(phone, name, isSelected = true) {
  const tagId = await findOrCreateTag(phone, name);
  await setNightTag(phone.store, { wakeDate: WAKE_DATE, tagId, isSelected });
  await phone.accountSync.syncDueChanges();
  return tagId;
}

async function signUpWithTag() {
  const phone = await signUpPhone();
  return { phone, tagId: await uploadTagChoice(phone, 'Sauna') };
}

async function listSelectedNames({ store }) {
  const choices = await loadTagChoices(store, WAKE_DATE);
  return choices.filter(({ isSelected }) => isSelected).map(({ tag }) => tag.name);
}

it('uploads a night that was tagged, untagged and tagged again', async () => {
  const { phone } = await signUpWithTag();

  await uploadTagChoice(phone, 'Sauna', false);
  await uploadTagChoice(phone, 'Sauna');

  expect(await listSelectedNames(await signInOtherPhone(phone))).toEqual(['Sauna']);
});

it('uploads a custom tag that was removed and added again', async () => {
  const { phone, tagId } = await signUpWithTag();
  await removeCustomTag(phone.store, tagId);
  await phone.accountSync.syncDueChanges();

  await uploadTagChoice(phone, 'SAUNA');

  expect(await listSelectedNames(await signInOtherPhone(phone))).toEqual(['SAUNA']);
});

it('deletes tags from the phone and the account on withdrawal', async () => {
  const { phone } = await signUpWithTag();

  await phone.consent.withdraw();
  await phone.accountSync.syncDueChanges();

  expect(await listStoredKeys(phone, 'Tags/')).toEqual([]);
  expect(await listAccountPaths(phone)).toEqual(['consent/current']);
});

it('deletes tags with the account', async () => {
  const { phone } = await signUpWithTag();

  await phone.accountDeletion.deleteAccount();

  expect(await listAccountPaths(phone)).toEqual([]);
});

it('exports the tag and its night', async () => {
  const { phone, tagId } = await signUpWithTag();
  const options = { signal: new AbortController().signal, onProgress: jest.fn() };

  await phone.dataExport.exportData(options);

  const files = readSharedArchive(phone.controls);
  expect(files['csv/customTags.csv']).toContain(`${tagId},Sauna`);
  expect(files['csv/nightTags.csv']).toContain(tagId);
});
