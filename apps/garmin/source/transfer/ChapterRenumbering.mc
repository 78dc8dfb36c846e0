import Toybox.Lang;

// A split or merge changes the index of every later chapter, but the phone does not send those
// again. This numbers them consecutively from the chapters of a group, up to a gap in the text.
class ChapterRenumbering {
    private var _chapters as RangeIndex;
    private var _revision as Number;
    private var _windowOffset as Number;
    // The last chapter whose index is known to be current.
    private var _numberedChapter as RangeEntry? = null;

    function initialize(group as GroupHeader) {
        _chapters = (new Book(group.bookId)).chapters;
        _revision = group.revision;
        _windowOffset = group.parts[0].startOffset;
    }

    // Returns :running, :committed or :storageFull. It continues after a window without changes,
    // because an interrupted renumbering leaves the later windows outdated.
    function runStep() as Symbol {
        var window = _chapters.loadWindow(_windowOffset);
        var chapters = window.getEntries();
        if (updateIndexes(chapters)) {
            Library.raiseStateVersion();
            if (!window.tryReplaceEntries(chapters, null)) {
                return :storageFull;
            }
        }
        _windowOffset = window.endOffset;
        return _windowOffset < Numbers.MAX_VALUE ? :running : :committed;
    }

    // Returns true when it has changed an entry of `chapters`.
    private function updateIndexes(chapters as Array<RangeEntry>) as Boolean {
        var isChanged = false;
        for (var index = 0; index < chapters.size(); index++) {
            var chapter = chapters[index];
            var previousChapter = _numberedChapter;
            if (chapter.revision >= _revision) {
                _numberedChapter = chapter;
            } else if (
                previousChapter != null &&
                previousChapter.endOffset == chapter.startOffset
            ) {
                var chapterIndex = (previousChapter.content["index"] as Number) + 1;
                isChanged = isChanged || chapter.content["index"] != chapterIndex;
                chapter.content["index"] = chapterIndex;
                _numberedChapter = chapter;
            }
        }
        return isChanged;
    }
}
