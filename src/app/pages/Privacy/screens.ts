/** @file The stack screens of this feature, by route name. */

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ExportScreen } from './ExportScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { UploadLogScreen } from './UploadLogScreen';

export const privacyScreens = {
  Privacy: PrivacyScreen,
  DataExport: ExportScreen,
  UploadLog: UploadLogScreen,
  DeleteAccount: DeleteAccountScreen,
};
