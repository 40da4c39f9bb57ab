/** @file Selects the app's language. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LOCALES } from '../../../domain/account/locale';
import { LANGUAGE_NAMES } from '../../../locales/languageNames';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListGroup } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useServices();
  const { locale: selectedLocale } = useStore(language.state);
  const { mutate: setLocale } = useMutation({ mutationFn: language.setLocale });

  return (
    <Screen title={t('more.language')}>
      <ListGroup>
        {LOCALES.map((locale) => (
          <ChoiceRow
            key={locale}
            title={LANGUAGE_NAMES[locale]}
            isSelected={locale === selectedLocale}
            onSelect={() => setLocale(locale)}
          />
        ))}
      </ListGroup>
      <Text variant="secondary">{t('more.languageNote')}</Text>
    </Screen>
  );
}
