/** @file The link and sheet with the usual reasons why a ring is not found. */

import { useState, type ReactElement } from 'react';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Button } from '../../components/Button';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

const TIPS = [
  { key: 'charger', icon: 'flash-outline', color: colors.accent },
  { key: 'otherApps', icon: 'apps-outline', color: colors.spo2 },
  { key: 'model', icon: 'ellipse-outline', color: colors.positive },
] as const;

export function PairingHelp(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <YStack marginTop="auto">
      <Button label={t('ring.help.title')} variant="link" onPress={() => setIsOpen(true)} />
      <Sheet title={t('ring.help.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {TIPS.map(({ key, icon, color }) => (
            <ListRow
              key={key}
              icon={icon}
              iconColor={color}
              title={t(`ring.help.${key}.title`)}
              subtitle={t(`ring.help.${key}.message`)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </YStack>
  );
}
