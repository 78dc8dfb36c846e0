import Toybox.Lang;

// The page of a RangeIndex that holds an offset, and the page after it.
class IndexWindow {
    // With these limits a page of the longest titles, and the directory, stay below 8 KB.
    private const MAX_PAGE_ENTRY_COUNT = 20;
    private const MAX_PAGE_COUNT = 750;

    // The start of the first entry after the window.
    var endOffset as Number = Numbers.MAX_VALUE;

    private var _key as String;
    private var _records as Array<RangeRecord> = [] as Array<RangeRecord>;
    private var _pageIds as Array<Number> = [] as Array<Number>;
    private var _pageOffsets as Array<Number> = [] as Array<Number>;
    private var _nextPageId as Number = 0;
    private var _startPageIndex as Number = 0;
    private var _endPageIndex as Number = 0;

    function initialize(key as String, offset as Number) {
        _key = key;
        var directory = Store.readValue(key);
        if (!(directory instanceof Lang.Dictionary)) {
            return;
        }
        _pageIds = directory["pageIds"] as Array<Number>;
        _pageOffsets = directory["pageOffsets"] as Array<Number>;
        _nextPageId = directory["nextPageId"] as Number;
        _startPageIndex = findPageIndex(offset);
        _endPageIndex = Numbers.getMin(_startPageIndex + 2, _pageIds.size());
        if (_endPageIndex < _pageOffsets.size()) {
            endOffset = _pageOffsets[_endPageIndex];
        }
        for (var pageIndex = _startPageIndex; pageIndex < _endPageIndex; pageIndex++) {
            _records.addAll(IndexPages.readPage(key, _pageIds[pageIndex]));
        }
    }

    function getEntries() as Array<RangeEntry> {
        var entries = [] as Array<RangeEntry>;
        for (var index = 0; index < _records.size(); index++) {
            entries.add(new RangeEntry(_records[index]));
        }
        return entries;
    }

    // Returns null for an `index` outside the window.
    function getEntry(index as Number) as RangeEntry? {
        return index >= 0 && index < _records.size() ? new RangeEntry(_records[index]) : null;
    }

    // Returns the index of the last entry that starts at or before `offset`, or -1.
    function findEntryIndex(offset as Number) as Number {
        var count = 0;
        while (count < _records.size() && _records[count][0] <= offset) {
            count++;
        }
        return count - 1;
    }

    function isIndexFull() as Boolean {
        return _pageIds.size() >= MAX_PAGE_COUNT;
    }

    // Atomic: new pages get new keys, and one write of the directory switches to them.
    // Returns false, with the index unchanged, when the storage is full.
    function tryReplaceEntries(
        newEntries as Array<RangeEntry>,
        referenceUpdate as ReferenceUpdate?
    ) as Boolean {
        var oldPageIds = _pageIds.slice(_startPageIndex, _endPageIndex);
        var newPageIds = [] as Array<Number>;
        var newPageOffsets = [] as Array<Number>;
        for (var index = 0; index < newEntries.size(); index += MAX_PAGE_ENTRY_COUNT) {
            newPageIds.add(_nextPageId);
            newPageOffsets.add(newEntries[index].startOffset);
            _nextPageId++;
        }

        var isReplaced = true;
        try {
            IndexJournal.startChange(_key, oldPageIds, newPageIds, referenceUpdate);
            writePages(newPageIds, newEntries);
            writeDirectory(newPageIds, newPageOffsets);
        } catch (exception instanceof Lang.StorageFullException) {
            isReplaced = false;
        }
        IndexJournal.finishChange();
        return isReplaced;
    }

    // Binary search for the last page that starts at or before `offset`; 0 if there is none.
    private function findPageIndex(offset as Number) as Number {
        var lowIndex = 0;
        var highIndex = _pageOffsets.size() - 1;
        while (lowIndex < highIndex) {
            var middleIndex = (lowIndex + highIndex + 1) / 2;
            if (_pageOffsets[middleIndex] <= offset) {
                lowIndex = middleIndex;
            } else {
                highIndex = middleIndex - 1;
            }
        }
        return lowIndex;
    }

    private function writePages(pageIds as Array<Number>, entries as Array<RangeEntry>) as Void {
        for (var pageIndex = 0; pageIndex < pageIds.size(); pageIndex++) {
            var startIndex = pageIndex * MAX_PAGE_ENTRY_COUNT;
            var endIndex = Numbers.getMin(startIndex + MAX_PAGE_ENTRY_COUNT, entries.size());
            IndexPages.writePage(_key, pageIds[pageIndex], entries.slice(startIndex, endIndex));
        }
    }

    private function writeDirectory(
        newPageIds as Array<Number>,
        newPageOffsets as Array<Number>
    ) as Void {
        var pageIds = spliceWindow(_pageIds, newPageIds);
        if (pageIds.size() == 0) {
            Store.deleteValue(_key);
            return;
        }
        Store.writeValue(_key, {
            "pageIds" => pageIds,
            "pageOffsets" => spliceWindow(_pageOffsets, newPageOffsets),
            "nextPageId" => _nextPageId,
        });
    }

    private function spliceWindow(
        values as Array<Number>,
        windowValues as Array<Number>
    ) as Array<Number> {
        var result = values.slice(0, _startPageIndex);
        result.addAll(windowValues);
        result.addAll(values.slice(_endPageIndex, null));
        return result;
    }
}
