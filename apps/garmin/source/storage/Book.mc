import Toybox.Lang;
import Toybox.Time;

// A snapshot of one book's record. Load a new one in the callback that changes it.
class Book {
    // Keeps the record and the `bookState` message below 8 KB.
    private const MAX_RANGE_COUNT = 250;

    var id as String;
    var title as String = "";
    // Includes the text that is not on the watch.
    var charCount as Number = 0;
    var storedRanges as Array<OffsetRange> = [] as Array<OffsetRange>;
    var readingOffset as Number = 0;
    // Unix time in seconds; 0 until the wearer opens the book.
    var positionUpdatedAt as Number = 0;
    // The content of an entry has "index" and "title".
    var chapters as RangeIndex;
    // The content of an entry has "payloadId" and "payloadOffset", the book offset of its first page.
    var parts as RangeIndex;

    function initialize(bookId as String) {
        id = bookId;
        chapters = new RangeIndex("chapters:" + id);
        parts = new RangeIndex("parts:" + id);
        var record = Store.readValue("book:" + id);
        if (record instanceof Lang.Dictionary) {
            title = record["title"] as String;
            charCount = record["charCount"] as Number;
            storedRanges = record["storedRanges"] as Array<OffsetRange>;
            readingOffset = record["readingOffset"] as Number;
            positionUpdatedAt = record["positionUpdatedAt"] as Number;
        }
    }

    function canStoreRange(range as OffsetRange) as Boolean {
        var rangeCount = Ranges.addRange(storedRanges, range).size();
        return rangeCount <= MAX_RANGE_COUNT && Library.canStoreBook(id);
    }

    function addStoredRange(range as OffsetRange) as Void {
        storedRanges = Ranges.addRange(storedRanges, range);
        saveRecord();
    }

    // Returns the payload that starts where `range` does. A newer part may hide one of its ends.
    function findPayloadId(range as OffsetRange) as Number? {
        var entries = [parts.findEntry(range[1] - 1), parts.findEntry(range[0])];
        for (var index = 0; index < entries.size(); index++) {
            var entry = entries[index];
            if (entry != null && entry.content["payloadOffset"] == range[0]) {
                return entry.content["payloadId"] as Number;
            }
        }
        return null;
    }

    function saveReadingOffset(offset as Number) as Void {
        readingOffset = offset;
        positionUpdatedAt = Time.now().value();
        saveRecord();
    }

    // Returns where the chapters before the current one end, or null if none is stored.
    function findReadChaptersEnd() as Number? {
        var chapter = chapters.findEntryAtOrBefore(readingOffset);
        var part = chapter == null ? null : parts.findEntryAtOrAfter(chapter.startOffset);
        if (part == null || part.startOffset <= storedRanges[0][0]) {
            return null;
        }
        return part.startOffset;
    }

    // Deletes the book from the library when no range remains. `Cleanup` frees the text.
    function removeRangesBefore(offset as Number) as Void {
        storedRanges = Ranges.removeRangesBefore(storedRanges, offset);
        if (storedRanges.size() > 0) {
            saveRecord();
        } else {
            Library.raiseStateVersion();
            Library.removeBook(id);
            Store.deleteValue("book:" + id);
            Store.deleteValue("bookmarks:" + id);
        }
    }

    private function saveRecord() as Void {
        Library.raiseStateVersion();
        Store.writeValue("book:" + id, {
            "title" => title,
            "charCount" => charCount,
            "storedRanges" => storedRanges,
            "readingOffset" => readingOffset,
            "positionUpdatedAt" => positionUpdatedAt,
        });
    }
}
