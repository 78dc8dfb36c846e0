import { type FileStore, readJsonFile, writeJsonFile } from '@reader/platform';
import { textRangeSchema } from '@reader/protocol';
import { difference } from 'es-toolkit';
import { z } from 'zod';
import { textVersionSchema } from '../../../storage/rows/watchCopy';
import type { GroupText } from '../copies/copyUpdates';

const GROUPS_DIRECTORY = 'transfers/groups';
const GROUP_FILE_VERSION = 1;

const groupFileSchema = z.object({
  version: z.literal(GROUP_FILE_VERSION),
  ranges: z.array(textRangeSchema),
  textVersion: textVersionSchema,
});

/** Maps the hash of each sent group to its text, so that a `saved` counts after a restart too. */
export class SentGroupStore {
  constructor(private readonly fileStore: FileStore) {}

  saveGroup(transferId: string, hash: string, group: GroupText): Promise<void> {
    const file = { version: GROUP_FILE_VERSION, ...group };
    return writeJsonFile(this.fileStore, getGroupPath(transferId, hash), file);
  }

  findGroup(transferId: string, hash: string): Promise<GroupText | null> {
    return readJsonFile(this.fileStore, getGroupPath(transferId, hash), groupFileSchema);
  }

  async deleteGroupsExcept(usedTransferIds: readonly string[]): Promise<void> {
    const transferIds = await this.fileStore.listDirectory(GROUPS_DIRECTORY);
    for (const transferId of difference(transferIds, usedTransferIds)) {
      await this.fileStore.deletePath(`${GROUPS_DIRECTORY}/${transferId}`);
    }
  }
}

function getGroupPath(transferId: string, hash: string): string {
  return `${GROUPS_DIRECTORY}/${transferId}/${hash}`;
}
