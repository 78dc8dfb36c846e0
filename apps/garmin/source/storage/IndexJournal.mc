import Toybox.Lang;

// Records a change of a RangeIndex before its first write. Storage keys cannot be enumerated, so
// after a power loss nothing else would identify the pages and payloads to delete.
module IndexJournal {
    function startChange(
        indexKey as String,
        oldPageIds as Array<Number>,
        newPageIds as Array<Number>,
        referenceUpdate as ReferenceUpdate?
    ) as Void {
        Store.writeValue("indexJournal", {
            "indexKey" => indexKey,
            "oldPageIds" => oldPageIds,
            "newPageIds" => newPageIds,
            "references" => referenceUpdate != null ? referenceUpdate.toRecord() : null,
        });
    }

    function hasUnfinishedChange() as Boolean {
        return Store.readValue("indexJournal") != null;
    }

    // Completes the change if its directory was written, and otherwise reverts it. Idempotent.
    function finishChange() as Void {
        var change = Store.readValue("indexJournal");
        if (!(change instanceof Lang.Dictionary)) {
            return;
        }
        var indexKey = change["indexKey"] as String;
        var oldPageIds = change["oldPageIds"] as Array<Number>;
        var newPageIds = change["newPageIds"] as Array<Number>;
        var isCommitted =
            newPageIds.size() > 0
                ? IndexPages.isInDirectory(indexKey, newPageIds[0])
                : !IndexPages.isInDirectory(indexKey, oldPageIds[0]);

        IndexPages.deletePages(indexKey, isCommitted ? oldPageIds : newPageIds);
        if (isCommitted && change["references"] != null) {
            writeReferences(change["references"] as Dictionary);
        }
        Store.deleteValue("indexJournal");
    }

    function writeReferences(record as Dictionary) as Void {
        var payloadIds = record["payloadIds"] as Array<Number>;
        var referenceCounts = record["referenceCounts"] as Array<Number>;
        for (var index = 0; index < payloadIds.size(); index++) {
            Payloads.setReferenceCount(payloadIds[index], referenceCounts[index]);
        }
        Quota.setUsedBytes(record["usedBytes"] as Number);
    }
}
