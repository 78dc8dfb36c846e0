import Toybox.Lang;

// The stored pages of the RangeIndex whose directory has the key `indexKey`.
module IndexPages {
    function readPage(indexKey as String, pageId as Number) as Array<RangeRecord> {
        return Store.readArray(getPageKey(indexKey, pageId)) as Array<RangeRecord>;
    }

    function writePage(indexKey as String, pageId as Number, entries as Array<RangeEntry>) as Void {
        var records = [] as Array<RangeRecord>;
        for (var index = 0; index < entries.size(); index++) {
            records.add(entries[index].toRecord());
        }
        Store.writeValue(getPageKey(indexKey, pageId), records);
    }

    function deletePages(indexKey as String, pageIds as Array<Number>) as Void {
        for (var index = 0; index < pageIds.size(); index++) {
            Store.deleteValue(getPageKey(indexKey, pageIds[index]));
        }
    }

    function isInDirectory(indexKey as String, pageId as Number) as Boolean {
        var directory = Store.readValue(indexKey);
        return (
            directory instanceof Lang.Dictionary &&
            (directory["pageIds"] as Array<Number>).indexOf(pageId) >= 0
        );
    }

    function getPageKey(indexKey as String, pageId as Number) as String {
        return indexKey + ":" + pageId;
    }
}
