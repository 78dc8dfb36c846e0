import Toybox.Lang;

// Inserts an entry into one window of a RangeIndex. The highest revision wins at each offset.
class RangeInsertion {
    // A trimmed entry counts as removed, and its remaining subranges as added.
    var addedEntries as Array<RangeEntry> = [] as Array<RangeEntry>;
    var removedEntries as Array<RangeEntry> = [] as Array<RangeEntry>;
    // What to insert next when the entry extends beyond the window.
    var remainder as RangeEntry? = null;

    private var _window as IndexWindow;
    private var _newEntries as Array<RangeEntry> = [] as Array<RangeEntry>;

    function initialize(rangeIndex as RangeIndex, entry as RangeEntry) {
        _window = rangeIndex.loadWindow(entry.startOffset);
        // The subrange of `entry` that has not been added yet.
        var startOffset = entry.startOffset;
        var endOffset = Numbers.getMin(entry.endOffset, _window.endOffset);

        var oldEntries = _window.getEntries();
        for (var index = 0; index < oldEntries.size(); index++) {
            var oldEntry = oldEntries[index];
            if (oldEntry.endOffset <= startOffset) {
                _newEntries.add(oldEntry);
            } else if (oldEntry.startOffset >= endOffset || oldEntry.revision > entry.revision) {
                addSubrange(entry, startOffset, Numbers.getMin(oldEntry.startOffset, endOffset));
                _newEntries.add(oldEntry);
                startOffset = oldEntry.endOffset;
            } else {
                removedEntries.add(oldEntry);
                addSubrange(oldEntry, oldEntry.startOffset, startOffset);
                if (oldEntry.endOffset > endOffset) {
                    addSubrange(entry, startOffset, endOffset);
                    addSubrange(oldEntry, endOffset, oldEntry.endOffset);
                    startOffset = endOffset;
                }
            }
        }
        addSubrange(entry, startOffset, endOffset);

        if (endOffset < entry.endOffset) {
            // It replaces the last subrange, so that window boundaries do not fragment the entry.
            remainder = entry.copyWithRange(startOffset, entry.endOffset);
        }
    }

    // Returns false when the storage or the index is full.
    function tryCommit(referenceUpdate as ReferenceUpdate?) as Boolean {
        return !_window.isIndexFull() && _window.tryReplaceEntries(_newEntries, referenceUpdate);
    }

    private function addSubrange(
        entry as RangeEntry,
        startOffset as Number,
        endOffset as Number
    ) as Void {
        if (startOffset < endOffset) {
            var subrange = entry.copyWithRange(startOffset, endOffset);
            _newEntries.add(subrange);
            addedEntries.add(subrange);
        }
    }
}
