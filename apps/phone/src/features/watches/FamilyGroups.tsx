import { watchFamilySchema } from '@reader/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../ui/Group';
import type { WatchEntry } from './watchAvailability';

interface FamilyGroupsProps {
  watches: WatchEntry[];
  /** Returns a row with a `key`. */
  renderRow: (watch: WatchEntry) => ReactNode;
}

/** One titled group for each family that has a watch. */
export function FamilyGroups({ watches, renderRow }: FamilyGroupsProps): ReactNode {
  const { t } = useTranslation('common');
  return watchFamilySchema.options.map((family) => {
    const familyWatches = watches.filter((watch) => watch.family === family);
    if (familyWatches.length === 0) return null;
    return (
      <Group key={family} title={t(`families.${family}`)}>
        {familyWatches.map(renderRow)}
      </Group>
    );
  });
}
