/** @file Renders a query's data, or its loading or error state. */

import type { ReactNode } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors } from '../../config/tokens';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

type Props<Data> = {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

export function QueryContent<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isPending) return skeleton;
  if (query.isError) {
    return (
      <Notice
        icon="alert-circle-outline"
        iconColor={colors.error}
        title={t('common.loadFailed.title')}
        message={t('common.loadFailed.message')}
        action={{ label: t('common.tryAgain'), onPress: () => void query.refetch() }}
      />
    );
  }
  return children(query.data);
}
