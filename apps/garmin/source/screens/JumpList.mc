import Toybox.Lang;

// Evenly spaced chapters of a long book. Each opens the contents at that chapter.
class JumpList {
    private const ROW_COUNT = 40;

    private var _session as ReadingSession;
    private var _firstChapter as RangeEntry;
    private var _lastChapter as RangeEntry;

    function initialize(session as ReadingSession) {
        _session = session;
        _firstChapter = session.book.chapters.findNearestEntry(0);
        _lastChapter = session.book.chapters.findNearestEntry(session.book.charCount);
    }

    function isNeeded() as Boolean {
        var lastIndex = _lastChapter.content["index"] as Number;
        return lastIndex - (_firstChapter.content["index"] as Number) >= 2 * ROW_COUNT;
    }

    function openList() as Void {
        var currentIndex =
            (_session.book.readingOffset - _firstChapter.startOffset) / getRowSpacing();
        var initialIndex = Numbers.clampValue(currentIndex, 0, ROW_COUNT - 1);
        var title = Labels.loadText(Rez.Strings.GoTo);
        Navigation.pushList(
            new RowList(title, method(:loadRow), method(:openContents), initialIndex)
        );
    }

    function loadRow(index as Number) as Row {
        var book = _session.book;
        var row = new Row(
            index,
            book.chapters.findNearestEntry(getOffset(index)).content["title"] as String
        );
        row.value = Labels.formatPercent(Numbers.getPercent(getOffset(index), book.charCount));
        return row.linkByIndex(ROW_COUNT);
    }

    function openContents(index as Number) as Void {
        var contents = new ContentsList(_session);
        contents.openList(getOffset(index));
    }

    private function getRowSpacing() as Number {
        return Numbers.getMax(1, (_lastChapter.endOffset - _firstChapter.startOffset) / ROW_COUNT);
    }

    private function getOffset(index as Number) as Number {
        return _firstChapter.startOffset + index * getRowSpacing();
    }
}
