import Toybox.Lang;

// The text of parts, stored in blocks. A payload is reference-counted, because a newer part can
// split an older one into two index entries.
module Payloads {
    // In code points, which take at most 4 bytes each.
    const BLOCK_LENGTH = 2000;
    // The estimated size of a part's record, index entry and chapter entry.
    const OVERHEAD_BYTES = 512;

    function allocatePayloadId() as Number {
        return Store.addToCount("lastPayloadId", 1);
    }

    // Returns an empty string after the last block.
    function readBlock(payloadId as Number, blockIndex as Number) as String {
        var block = Store.readValue(getBlockKey(payloadId, blockIndex));
        return block instanceof Lang.String ? block : "";
    }

    function writeBlock(payloadId as Number, blockIndex as Number, block as String) as Void {
        Store.writeValue(getBlockKey(payloadId, blockIndex), block);
    }

    // Returns 0 for a deleted payload.
    function getReferenceCount(payloadId as Number) as Number {
        var record = Store.readValue(getRecordKey(payloadId));
        return record instanceof Lang.Dictionary ? record["referenceCount"] as Number : 0;
    }

    // Returns 0 for a deleted payload.
    function getByteCount(payloadId as Number) as Number {
        var record = Store.readValue(getRecordKey(payloadId));
        return record instanceof Lang.Dictionary ? record["byteCount"] as Number : 0;
    }

    function setReferenceCount(payloadId as Number, referenceCount as Number) as Void {
        if (referenceCount > 0) {
            writeRecord(payloadId, getByteCount(payloadId), referenceCount);
        } else {
            deletePayload(payloadId);
        }
    }

    // The record is deleted last, so that a second call completes an interrupted one.
    function deletePayload(payloadId as Number) as Void {
        var byteCount = getByteCount(payloadId);
        for (var blockIndex = 0; blockIndex * BLOCK_LENGTH < byteCount; blockIndex++) {
            Store.deleteValue(getBlockKey(payloadId, blockIndex));
        }
        Store.deleteValue(getRecordKey(payloadId));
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
