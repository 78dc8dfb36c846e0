import Toybox.Lang;

// The bookmarks of one book, in ascending order.
class Bookmarks {
    // With these limits the list fits in one storage value.
    private const MAX_COUNT = 40;
    private const MAX_EXCERPT_LENGTH = 42;

    var offsets as Array<Number> = [] as Array<Number>;
    var excerpts as Array<String> = [] as Array<String>;
    private var _key as String;

    function initialize(bookId as String) {
        _key = "bookmarks:" + bookId;
        var record = Store.readValue(_key);
        if (record instanceof Lang.Dictionary) {
            offsets = record["offsets"] as Array<Number>;
            excerpts = record["excerpts"] as Array<String>;
        }
    }

    // The result is also the index of the first bookmark at or after `offset`.
    function countBookmarksBefore(offset as Number) as Number {
        var count = 0;
        while (count < offsets.size() && offsets[count] < offset) {
            count++;
        }
        return count;
    }

    function hasBookmark(page as Page) as Boolean {
        return countBookmarksBefore(page.startOffset) < countBookmarksBefore(page.endOffset);
    }

    // Returns false when there is no space for another bookmark. A full list gives up a bookmark
    // before `firstStoredOffset`, which the wearer can neither open nor remove.
    function tryToggleBookmark(page as Page, firstStoredOffset as Number) as Boolean {
        var startIndex = countBookmarksBefore(page.startOffset);
        var endIndex = countBookmarksBefore(page.endOffset);
        var newOffsets = offsets.slice(0, startIndex);
        var newExcerpts = excerpts.slice(0, startIndex);
        if (startIndex == endIndex) {
            newOffsets.add(page.startOffset);
            newExcerpts.add(page.getExcerpt(MAX_EXCERPT_LENGTH));
        }
        newOffsets.addAll(offsets.slice(endIndex, null));
        newExcerpts.addAll(excerpts.slice(endIndex, null));
        if (newOffsets.size() > MAX_COUNT && newOffsets[0] < firstStoredOffset) {
            newOffsets = newOffsets.slice(1, null);
            newExcerpts = newExcerpts.slice(1, null);
        }

        var record = { "offsets" => newOffsets, "excerpts" => newExcerpts };
        if (newOffsets.size() > MAX_COUNT || !Store.tryWriteValue(_key, record)) {
            return false;
        }
        offsets = newOffsets;
        excerpts = newExcerpts;
        return true;
    }
}
