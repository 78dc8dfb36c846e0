import { unzipSync } from 'fflate';

// The byte offsets of fields in the zip format's end record and in its central directory entries.
const END_RECORD = { signature: 0x06054b50, directoryOffset: 16, length: 22 };
const ZIP64_END_RECORD = { locatorDistance: 12, directoryOffset: 48 };
const ENTRY = { checksum: 16, nameLength: 28, extraLength: 30, commentLength: 32, length: 46 };
const ZIP64_MARKER = 0xffffffff;

function findDirectoryOffset(view: DataView): number {
  let endOffset = view.byteLength - END_RECORD.length;
  while (view.getUint32(endOffset, true) !== END_RECORD.signature) endOffset--;
  const directoryOffset = view.getUint32(endOffset + END_RECORD.directoryOffset, true);
  if (directoryOffset !== ZIP64_MARKER) return directoryOffset;
  const zip64Offset = view.getUint32(endOffset - ZIP64_END_RECORD.locatorDistance, true);
  return view.getUint32(zip64Offset + ZIP64_END_RECORD.directoryOffset, true);
}

/**
 * Returns the signed CRC-32 of each file, by name. fflate validates the central directory and
 * decodes its names, but neither verifies nor exposes this field.
 */
export function readChecksums(zipBytes: Uint8Array): Map<string, number> {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
  const checksumByName = new Map<string, number>();
  let offset: number | undefined;
  unzipSync(zipBytes, {
    filter: ({ name }) => {
      offset ??= findDirectoryOffset(view);
      checksumByName.set(name, view.getInt32(offset + ENTRY.checksum, true));
      offset +=
        ENTRY.length +
        view.getUint16(offset + ENTRY.nameLength, true) +
        view.getUint16(offset + ENTRY.extraLength, true) +
        view.getUint16(offset + ENTRY.commentLength, true);
      return false;
    },
  });
  return checksumByName;
}
