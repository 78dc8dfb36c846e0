import Toybox.Lang;
import Toybox.WatchUi;

// The position in an open book.
class ReadingSession {
    var book as Book;
    var bookmarks as Bookmarks;
    // Null at the end of the book and where its text is not on the watch.
    var page as Page? = null;
    var chapter as RangeEntry? = null;

    private var _partReader as PartReader? = null;
    // Any other value means that the receiver has changed the stored text since the last page turn.
    private var _stateVersion as Number = -1;

    function initialize(bookId as String) {
        book = new Book(bookId);
        bookmarks = new Bookmarks(bookId);
    }

    function restorePosition() as Void {
        book = new Book(book.id);
        goToOffset(Numbers.getMax(book.readingOffset, book.storedRanges[0][0]));
    }

    function isAtBookEnd() as Boolean {
        return book.readingOffset >= book.charCount;
    }

    // A gap in the stored text takes one page turn, so that the wearer notices it.
    function goToNextPage() as Void {
        var currentPage = page;
        if (currentPage != null) {
            goToOffset(currentPage.endOffset);
            return;
        }
        // The missing text may have arrived since the last page turn.
        loadPage(book.readingOffset);
        var part = book.parts.findEntryAtOrAfter(book.readingOffset);
        if (page == null && part != null) {
            goToOffset(part.containsOffset(book.readingOffset) ? part.endOffset : part.startOffset);
        }
    }

    function goToPreviousPage() as Void {
        var currentPage = page;
        var offset = (currentPage != null ? currentPage.startOffset : book.readingOffset) - 1;
        var part = book.parts.findEntryAtOrBefore(offset);
        if (part != null) {
            loadPage(Numbers.getMin(offset, part.endOffset - 1));
            var previousPage = page;
            savePosition(previousPage != null ? previousPage.startOffset : part.startOffset);
        }
    }

    function goToOffset(offset as Number) as Void {
        loadPage(offset);
        savePosition(offset);
    }

    function toggleBookmark() as Void {
        if (page != null && !bookmarks.tryToggleBookmark(page, book.storedRanges[0][0])) {
            WatchUi.showToast(Rez.Strings.BookmarksFull, null);
        }
    }

    private function loadPage(offset as Number) as Void {
        var reader = _partReader;
        var isStale = _stateVersion != Library.getStateVersion();
        if (isStale) {
            book = new Book(book.id);
        }
        if (isStale || reader == null || !reader.entry.containsOffset(offset)) {
            var part = book.parts.findEntry(offset);
            reader = part != null ? new PartReader(part) : null;
            _partReader = reader;
            chapter = book.chapters.findEntry(offset);
        }
        page = reader != null ? reader.findPage(offset) : null;
    }

    private function savePosition(offset as Number) as Void {
        try {
            book.saveReadingOffset(offset);
            Library.putBookFirst(book.id);
        } catch (exception instanceof Lang.StorageFullException) {
            // The next page turn stores the position in the freed space.
            Quota.releaseReserve();
        }
        _stateVersion = Library.getStateVersion();
    }
}
