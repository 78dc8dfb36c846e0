import { countPayloadBytes, type Delivery, listParts, type TransferGroup } from '@reader/protocol';
import { clamp, once, sumBy } from 'es-toolkit';

interface TrackedFile {
  fraction: number;
  isDelivered: boolean;
  groups: { groupIndex: number; byteCount: number; ackedByteCount: number }[];
}

/** Converts the progress of files to that of their groups. This link has no `ack` messages. */
export class DeliveryProgress {
  readonly reportStart = once(() => this.delivery.onStart('nativeLink'));
  private readonly files = new Map<string, TrackedFile>();

  constructor(private readonly delivery: Delivery) {}

  /** A file of an earlier attempt can have progress before its groups are added. */
  addGroup(fileName: string, group: TransferGroup): void {
    const file = this.getFile(fileName);
    const byteCount = countPayloadBytes(listParts(group.header));
    file.groups.push({ groupIndex: group.index, byteCount, ackedByteCount: 0 });
    this.reportProgress(file);
  }

  setFraction(fileName: string, fraction: number): void {
    const file = this.getFile(fileName);
    file.fraction = fraction;
    this.reportProgress(file);
  }

  markDelivered(fileName: string): void {
    this.getFile(fileName).isDelivered = true;
    this.setFraction(fileName, 1);
  }

  hasGroups(fileName: string): boolean {
    return this.getFile(fileName).groups.length > 0;
  }

  areAllGroupsDelivered(): boolean {
    return [...this.files.values()].every((file) => file.isDelivered || file.groups.length === 0);
  }

  private getFile(fileName: string): TrackedFile {
    const file = this.files.get(fileName) ?? { fraction: 0, isDelivered: false, groups: [] };
    this.files.set(fileName, file);
    return file;
  }

  private reportProgress({ fraction, groups }: TrackedFile): void {
    if (fraction === 0) return;
    let remainingByteCount = Math.floor(fraction * sumBy(groups, (group) => group.byteCount));
    for (const group of groups) {
      const { groupIndex, byteCount } = group;
      const ackedByteCount = clamp(remainingByteCount, 0, byteCount);
      remainingByteCount -= byteCount;
      if (ackedByteCount <= group.ackedByteCount) continue;
      group.ackedByteCount = ackedByteCount;
      this.reportStart();
      this.delivery.onProgress({ groupIndex, sentByteCount: ackedByteCount, ackedByteCount });
    }
  }
}
