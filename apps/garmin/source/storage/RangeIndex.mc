import Toybox.Lang;

// Ascending entries without overlaps, stored in pages. An operation loads at most two pages, so
// its memory and instruction count do not depend on the length of the book.
class RangeIndex {
    private var _key as String;

    function initialize(key as String) {
        _key = key;
    }

    function loadWindow(offset as Number) as IndexWindow {
        return new IndexWindow(_key, offset);
    }

    function findEntry(offset as Number) as RangeEntry? {
        var entry = findEntryAtOrBefore(offset);
        return entry != null && entry.containsOffset(offset) ? entry : null;
    }

    // Prefers an earlier entry to a later one. The index must not be empty.
    function findNearestEntry(offset as Number) as RangeEntry {
        var entry = findEntryAtOrBefore(offset);
        return entry != null ? entry : loadWindow(0).entries[0];
    }

    function findEntryAtOrBefore(offset as Number) as RangeEntry? {
        var entries = loadWindow(offset).entries;
        for (var index = entries.size() - 1; index >= 0; index--) {
            if (entries[index].startOffset <= offset) {
                return entries[index];
            }
        }
        return null;
    }

    function findEntryAtOrAfter(offset as Number) as RangeEntry? {
        var entries = loadWindow(offset).entries;
        for (var index = 0; index < entries.size(); index++) {
            if (entries[index].endOffset > offset) {
                return entries[index];
            }
        }
        return null;
    }
}
