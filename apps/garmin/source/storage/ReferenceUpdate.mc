import Toybox.Lang;

// Computes the reference counts and the storage use after a change of a book's parts. The results
// are absolute, so `IndexJournal` can write them twice.
class ReferenceUpdate {
    private var _payloadIds as Array<Number> = [] as Array<Number>;
    private var _referenceCounts as Array<Number> = [] as Array<Number>;
    private var _usedBytes as Number;

    function initialize(addedParts as Array<RangeEntry>, removedParts as Array<RangeEntry>) {
        _usedBytes = Quota.getUsedBytes();
        addReferences(addedParts, 1);
        addReferences(removedParts, -1);
    }

    function toRecord() as Dictionary {
        return {
            "payloadIds" => _payloadIds,
            "referenceCounts" => _referenceCounts,
            "usedBytes" => _usedBytes,
        };
    }

    // `amount` is 1 or -1. A payload counts as used storage while it has a reference.
    private function addReferences(parts as Array<RangeEntry>, amount as Number) as Void {
        for (var partIndex = 0; partIndex < parts.size(); partIndex++) {
            var payloadId = parts[partIndex].content["payloadId"] as Number;
            if (_payloadIds.indexOf(payloadId) < 0) {
                _payloadIds.add(payloadId);
                _referenceCounts.add(Payloads.getReferenceCount(payloadId));
            }
            var index = _payloadIds.indexOf(payloadId);
            var oldCount = _referenceCounts[index];
            _referenceCounts[index] = oldCount + amount;
            if (oldCount == 0 || oldCount + amount == 0) {
                _usedBytes += amount * (Payloads.getByteCount(payloadId) + Payloads.OVERHEAD_BYTES);
            }
        }
    }
}
