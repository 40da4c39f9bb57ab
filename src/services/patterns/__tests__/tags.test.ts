import { range } from 'd3-array';

import { createTestContext } from '../../../../test/support/userContext';
import { loadPatterns, loadTagChoices, loadTags } from '../tagReader';
import { findOrCreateTag, removeCustomTag, setNightTag } from '../tagWriter';

const TODAY = '2027-01-08';

function selectTag({ store }, tagId, wakeDate = TODAY) {
  return setNightTag(store, { wakeDate, tagId, isSelected: true });
}

async function listSelectedIds({ store }) {
  const choices = await loadTagChoices(store, TODAY);
  return choices.filter(({ isSelected }) => isSelected).map(({ tag }) => tag.id);
}

it('keeps both of two concurrent selections', async () => {
  const { context } = await createTestContext();

  await Promise.all([selectTag(context, 'travel'), selectTag(context, 'alcohol')]);

  expect(await listSelectedIds(context)).toEqual(['alcohol', 'travel']);
});

it('stores a custom tag once, as it was first typed', async () => {
  const { context } = await createTestContext();

  await findOrCreateTag(context, ' Hot  Bath ');
  await findOrCreateTag(context, 'hot bath');

  expect((await loadTags(context.store)).flatMap(({ name }) => name ?? [])).toEqual(['Hot Bath']);
});

it.each(['TRAVEL', 'viaje', '旅行'])('resolves %s to the built-in tag', async (name) => {
  const { context } = await createTestContext();

  expect(await findOrCreateTag(context, name)).toBe('travel');
});

it('rejects a thirteenth custom tag', async () => {
  const { context } = await createTestContext();
  for (const index of range(12)) await findOrCreateTag(context, `Tag ${index}`);

  await expect(findOrCreateTag(context, 'Sauna')).rejects.toThrow(
    'customTagCount must be below 12',
  );
});

it('lists no pattern for a removed tag', async () => {
  const { context } = await createTestContext();
  const tagId = await findOrCreateTag(context, 'Sauna');
  await selectTag(context, tagId);

  await removeCustomTag(context.store, tagId);

  expect(await loadPatterns(context.store, TODAY)).toEqual([]);
});

it('lists the tag of this evening before its night is recorded', async () => {
  const { context } = await createTestContext();

  await selectTag(context, 'travel', '2027-01-09');

  expect(await loadPatterns(context.store, TODAY)).toMatchObject([
    { tag: { id: 'travel' }, status: 'fewTaggedNights', taggedNightCount: 0 },
  ]);
});

it('writes no tag to the phone without storage consent', async () => {
  const { context } = await createTestContext({ storeHealthData: false });

  await selectTag(context, await findOrCreateTag(context, 'Sauna'));

  expect(await context.platform.keyValueStore.getAllKeys()).toEqual([]);
});
