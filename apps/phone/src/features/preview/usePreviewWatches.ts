import { watchFamilySchema } from '@reader/protocol';
import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRows, useSingleton } from '../../storage/databaseHooks';
import { useRuntime } from '../shell/RuntimeContext';
import type { PreviewWatch } from './createPreviewLayout';

export interface NamedPreviewWatch extends PreviewWatch {
  id: string;
  name: string;
}

/** Returns the user's watches, the last used one first. Without any, it returns the families. */
export function usePreviewWatches(): NamedPreviewWatch[] {
  const { t } = useTranslation('common');
  const { database, transports } = useRuntime();
  const watches = useRows(database.watches);
  const { lastUsedWatchId } = useSingleton(database.settings);
  return useMemo(() => {
    if (watches.length === 0) {
      return watchFamilySchema.options
        .filter((family) => transports[family] !== null)
        .map((family) => ({ id: family, name: t(`families.${family}`), family }));
    }
    return partition(watches, ({ id }) => id === lastUsedWatchId)
      .flat()
      .map(({ id, name, family, info }) => ({ id, name, family, watchInfo: info }));
  }, [watches, lastUsedWatchId, transports, t]);
}
