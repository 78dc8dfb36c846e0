import Toybox.Lang;

// The text of parts, stored in blocks. A payload is reference-counted, because a newer part can
// split an older one into two index entries.
module Payloads {
    // In code points, which take at most 4 bytes each.
    const BLOCK_LENGTH = 2000;
    // The estimated size of a part's record, index entry and chapter entry.
    const OVERHEAD_BYTES = 512;

    // Returns the id of a new payload that has one reference.
    function createPayload(byteCount as Number) as Number {
        var payloadId = Store.addToCount("lastPayloadId", 1);
        writeRecord(payloadId, byteCount, 1);
        Quota.addUsedBytes(byteCount + OVERHEAD_BYTES);
        return payloadId;
    }

    // Returns an empty string after the last block.
    function readBlock(payloadId as Number, blockIndex as Number) as String {
        var block = Store.readValue(getBlockKey(payloadId, blockIndex));
        return block instanceof Lang.String ? block : "";
    }

    function writeBlock(payloadId as Number, blockIndex as Number, block as String) as Void {
        Store.writeValue(getBlockKey(payloadId, blockIndex), block);
    }

    function addEntryReferences(partEntries as Array<RangeEntry>, amount as Number) as Void {
        for (var index = 0; index < partEntries.size(); index++) {
            addReferences(partEntries[index].content["payloadId"] as Number, amount);
        }
    }

    // Deletes the payload when no reference remains.
    function addReferences(payloadId as Number, amount as Number) as Void {
        var record = Store.readValue(getRecordKey(payloadId));
        if (!(record instanceof Lang.Dictionary)) {
            return;
        }
        var byteCount = record["byteCount"] as Number;
        var referenceCount = (record["referenceCount"] as Number) + amount;
        if (referenceCount > 0) {
            writeRecord(payloadId, byteCount, referenceCount);
            return;
        }
        for (var blockIndex = 0; blockIndex * BLOCK_LENGTH < byteCount; blockIndex++) {
            Store.deleteValue(getBlockKey(payloadId, blockIndex));
        }
        Store.deleteValue(getRecordKey(payloadId));
        Quota.addUsedBytes(-(byteCount + OVERHEAD_BYTES));
    }

    function writeRecord(
        payloadId as Number,
        byteCount as Number,
        referenceCount as Number
    ) as Void {
        var record = { "byteCount" => byteCount, "referenceCount" => referenceCount };
        Store.writeValue(getRecordKey(payloadId), record);
    }

    function getRecordKey(payloadId as Number) as String {
        return "payload:" + payloadId;
    }

    function getBlockKey(payloadId as Number, blockIndex as Number) as String {
        return getRecordKey(payloadId) + ":" + blockIndex;
    }
}
