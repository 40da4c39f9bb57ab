/** @file The queries of the profile, the upload log and the health store settings. */

import { uploadLogValue } from '../../data/account/uploadLog';
import { profileCollection } from '../../data/collections/profile';
import { loadSyncOverview, SYNC_OVERVIEW_SOURCES } from '../healthStore/syncOverview';
import { defineQuery } from './storeQuery';

export const getProfileQuery = defineQuery('profile', [profileCollection], ({ profile }) =>
  profile.read(),
);

export const getUploadLogQuery = defineQuery('uploadLog', [uploadLogValue], ({ uploadLog }) =>
  uploadLog.list(),
);

export const getHealthStoreSyncQuery = defineQuery(
  'healthStoreSync',
  SYNC_OVERVIEW_SOURCES,
  ({ store }) => loadSyncOverview(store),
);
