/** @file Runs one export at a time and cancels it when its screen closes. */

import { useEffect, useRef, useState } from 'react';
import { useMutation } from '@tanstack/react-query';

import type { ExportStatus } from '../../../services/dataExport/dataExportService';
import { useUserServices } from '../../context/ServicesContext';

type DataExport = {
  status: ExportStatus | 'idle' | 'running' | 'failed';
  percent: number;
  startExport: () => void;
  cancelExport: () => void;
};

export function useDataExport(): DataExport {
  const { dataExport } = useUserServices();
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  const { data, isPending, isError, mutate, reset } = useMutation({
    mutationFn: dataExport.exportData,
    meta: { hasOwnErrorMessage: true },
  });
  const settledStatus = isError ? 'failed' : (data ?? 'idle');

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    status: isPending ? 'running' : settledStatus,
    percent,

    startExport() {
      controllerRef.current = new AbortController();
      setPercent(0);
      mutate({
        signal: controllerRef.current.signal,
        onProgress: (progress) => setPercent(Math.floor(progress * 100)),
      });
    },

    cancelExport() {
      controllerRef.current?.abort();
      reset();
    },
  };
}
