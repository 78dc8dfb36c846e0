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
        return entry != null ? entry : loadWindow(0).getEntry(0) as RangeEntry;
    }

    function findEntryAtOrBefore(offset as Number) as RangeEntry? {
        var window = loadWindow(offset);
        return window.getEntry(window.findEntryIndex(offset));
    }

    function findEntryAtOrAfter(offset as Number) as RangeEntry? {
        var window = loadWindow(offset);
        var index = window.findEntryIndex(offset);
        var entry = window.getEntry(index);
        return entry != null && entry.containsOffset(offset) ? entry : window.getEntry(index + 1);
    }
}
