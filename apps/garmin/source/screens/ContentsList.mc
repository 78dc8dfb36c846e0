import Toybox.Lang;

// The stored chapters, each followed by its bookmarks. The key of a chapter is twice its offset
// and that of a bookmark is one more, so ascending keys give the order of the rows.
class ContentsList {
    private var _session as ReadingSession;
    private var _chapters as RangeIndex;
    private var _bookmarks as Bookmarks;

    function initialize(session as ReadingSession) {
        _session = session;
        _chapters = session.book.chapters;
        _bookmarks = session.bookmarks;
    }

    function openList(focusedOffset as Number) as Void {
        var initialKey = _chapters.findNearestEntry(focusedOffset).startOffset * 2;
        var title = Labels.loadText(Rez.Strings.Contents);
        Navigation.pushList(new RowList(title, method(:loadRow), method(:openRow), initialKey));
    }

    function loadRow(key as Number) as Row {
        var row = key % 2 == 0 ? createChapterRow(key) : createBookmarkRow(key);
        row.previousKey = findPreviousKey(key);
        row.nextKey = findNextKey(key);
        row.scrollPercent = Numbers.getPercent(key / 2, _session.book.charCount);
        return row;
    }

    // The current chapter opens at the reading position.
    function openRow(key as Number) as Void {
        var chapter = _session.chapter;
        if (_session.page == null || chapter == null || key != chapter.startOffset * 2) {
            _session.goToOffset(key / 2);
        }
        Navigation.popToDepth(Navigation.PAGE_DEPTH);
    }

    private function createChapterRow(key as Number) as Row {
        var chapter = _chapters.findNearestEntry(key / 2);
        var row = new Row(key, chapter.content["title"] as String);
        row.progressPercent = chapter.getPercentAt(_session.book.readingOffset);
        return row;
    }

    private function createBookmarkRow(key as Number) as Row {
        var row = new Row(key, _bookmarks.excerpts[_bookmarks.countBookmarksBefore(key / 2)]);
        row.caption = Labels.loadText(Rez.Strings.Bookmark);
        row.icon = Icons.BOOKMARK;
        return row;
    }

    private function findPreviousKey(key as Number) as Number? {
        var chapter = key > 0 ? _chapters.findEntryAtOrBefore((key - 1) / 2) : null;
        var chapterKey = chapter != null ? chapter.startOffset * 2 : -1;
        var bookmarkIndex = _bookmarks.countBookmarksBefore(key / 2) - 1;
        var bookmarkKey = bookmarkIndex >= 0 ? _bookmarks.offsets[bookmarkIndex] * 2 + 1 : -1;
        // A bookmark before the first stored chapter is hidden until its text is sent again.
        return chapter != null ? Numbers.getMax(chapterKey, bookmarkKey) : null;
    }

    private function findNextKey(key as Number) as Number? {
        var chapter = _chapters.findEntryAtOrAfter(_chapters.findNearestEntry(key / 2).endOffset);
        var nextKey = chapter != null ? chapter.startOffset * 2 : Numbers.MAX_VALUE;
        var bookmarkIndex = _bookmarks.countBookmarksBefore((key + 1) / 2);
        if (bookmarkIndex < _bookmarks.offsets.size()) {
            nextKey = Numbers.getMin(nextKey, _bookmarks.offsets[bookmarkIndex] * 2 + 1);
        }
        return nextKey != Numbers.MAX_VALUE ? nextKey : null;
    }
}
