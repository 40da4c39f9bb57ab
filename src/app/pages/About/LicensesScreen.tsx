/** @file Lists the open-source libraries. scripts/generate/licenses.ts writes the data. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/screen/ListScreen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { libraries, texts } from './licenses.json';

type Library = (typeof libraries)[number];

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedLibrary, setSelectedLibrary] = useState<Library | null>(null);

  return (
    <>
      <ListScreen
        title={t('profile.about.libraries')}
        items={libraries}
        getItemKey={({ name }) => name}
        renderItem={(library) => (
          <ListGroup>
            <ListRow
              title={library.name}
              subtitle={library.license}
              onPress={() => setSelectedLibrary(library)}
            />
          </ListGroup>
        )}
      />
      {selectedLibrary && (
        <Sheet isOpen title={selectedLibrary.name} onClose={() => setSelectedLibrary(null)}>
          {selectedLibrary.copyright ? (
            <Text variant="label">{selectedLibrary.copyright}</Text>
          ) : null}
          <Text variant="secondary">
            {texts[selectedLibrary.textIndex] ||
              t('profile.about.licenseOnly', { license: selectedLibrary.license })}
          </Text>
        </Sheet>
      )}
    </>
  );
}
