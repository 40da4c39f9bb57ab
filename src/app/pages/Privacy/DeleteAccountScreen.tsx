/** @file Explains account deletion and asks for its typed confirmation. */

import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { createConfirmationSchema } from '../../../domain/account/deletionConfirmation';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { TextField } from '../../components/TextField';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccountDeletion } from './useAccountDeletion';

const CONSEQUENCES = [
  { name: 'account', icon: 'cloud-outline' },
  { name: 'phone', icon: 'phone-portrait-outline' },
  { name: 'otherPhones', icon: 'copy-outline' },
  { name: 'ring', icon: 'ellipse-outline' },
] as const;

/** It is the screen's footer, which stays above the keyboard. */
function ConfirmationForm(): ReactElement {
  const { t } = useTranslation();
  const { deleteAccount, isPending } = useAccountDeletion();
  const word = t('privacy.deletion.word');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createConfirmationSchema(word)),
    defaultValues: { confirmation: '' },
  });

  return (
    <>
      <TextField
        control={control}
        name="confirmation"
        icon="create-outline"
        label={t('privacy.deletion.field', { word })}
        errorMessage={t('privacy.deletion.mismatch', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="done"
      />
      <Button
        variant="destructive"
        label={t('privacy.deletion.confirm')}
        isBusy={isPending}
        onPress={() => void handleSubmit(deleteAccount)()}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <Screen title={t('privacy.deletion.title')} sky="dusk" footer={<ConfirmationForm />}>
      <Headline title={t('privacy.deletion.headline')} />
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          iconColor={colors.warning}
          title={t('storage.offline.title')}
          message={t('privacy.deletion.offline')}
        />
      )}
      <ListGroup>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={colors.error}
            {...t(`privacy.deletion.${name}`, { returnObjects: true })}
          />
        ))}
      </ListGroup>
      <Button
        variant="link"
        icon="download-outline"
        label={t('privacy.export.exportFirst')}
        onPress={() => navigation.navigate('DataExport')}
      />
    </Screen>
  );
}
