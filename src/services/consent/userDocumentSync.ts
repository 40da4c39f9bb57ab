/** @file Creates the user document after a sign-in and keeps its locale equal to the language. */

import type { UploadLog } from '../../data/account/uploadLog';
import type { UserDocuments } from '../../data/firebase/userDocuments';
import { localeSchema, type Locale } from '../../domain/account/locale';
import type { UserContext } from '../UserContext';

type UserDocumentSync = {
  createIfSetupPending: () => Promise<void>;
  /** Writes only after a change on this phone, so two phones do not overwrite each other in turn. */
  updateLocale: () => Promise<void>;
};

export function createUserDocumentSync(
  { auth, language, store }: Pick<UserContext, 'auth' | 'language' | 'store'>,
  documents: UserDocuments,
  uploadLog: UploadLog,
): UserDocumentSync {
  const uploadedLocale = store.getValue({
    name: 'uploadedLocale',
    schema: localeSchema,
    requiresConsent: false,
  });

  async function uploadLocale(writeDocument: (locale: Locale) => Promise<void>): Promise<void> {
    const { locale } = language.state.getState();
    await uploadLog.record('account');
    await writeDocument(locale);
    await uploadedLocale.write(locale);
  }

  return {
    createIfSetupPending: () =>
      auth.runPendingAccountSetup(async () => {
        if (!(await documents.hasUser())) await uploadLocale(documents.createUser);
      }),

    async updateLocale() {
      const isCurrent = (await uploadedLocale.read()) === language.state.getState().locale;
      if (!isCurrent) await uploadLocale(documents.updateLocale);
    },
  };
}
