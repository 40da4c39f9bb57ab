import { UPLOADED_COLLECTIONS } from '../../data/account/uploadedCollections';
import { storage } from '../en/storage';

it('has an upload log label for every collection that the phone uploads', () => {
  const names = UPLOADED_COLLECTIONS.filter(({ writer }) => writer !== 'server').map(
    ({ collection }) => collection.name,
  );

  expect(names.filter((name) => !(name in storage.uploadKinds))).toEqual([]);
});
