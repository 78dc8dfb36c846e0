import Toybox.Cryptography;
import Toybox.Lang;

// Hashes a stored payload and, if it matches its header, makes it readable. Each step fits in one
// callback and leaves the storage consistent.
class PartCommit {
    private const BLOCKS_PER_STEP = 4;

    private var _group as GroupHeader;
    private var _part as PartHeader;
    private var _payloadId as Number;
    private var _sha256 as Cryptography.Hash = Encoding.createSha256();
    private var _hashedBlockCount as Number = 0;
    private var _isVerified as Boolean = false;
    // What remains to be inserted into the two indexes.
    private var _chapterEntry as RangeEntry?;
    private var _partEntry as RangeEntry?;

    function initialize(group as GroupHeader, part as PartHeader, payloadId as Number) {
        _group = group;
        _part = part;
        _payloadId = payloadId;
        _chapterEntry = new RangeEntry([
            part.chapter["startOffset"] as Number,
            part.chapter["endOffset"] as Number,
            group.revision,
            { "index" => part.chapter["index"], "title" => part.chapter["title"] },
        ]);
        _partEntry = new RangeEntry([
            part.startOffset,
            part.endOffset,
            group.revision,
            { "payloadId" => payloadId, "payloadOffset" => part.startOffset },
        ]);
    }

    // Returns :running, :committed, :hashMismatch or :storageFull.
    function runStep() as Symbol {
        if (!_isVerified) {
            return hashBlocks();
        }
        var book = new Book(_group.bookId);
        var chapterEntry = _chapterEntry;
        if (chapterEntry != null) {
            return insertChapter(book, chapterEntry);
        }
        var partEntry = _partEntry;
        return partEntry != null ? insertPart(book, partEntry) : publishRange(book);
    }

    private function hashBlocks() as Symbol {
        for (var count = 0; count < BLOCKS_PER_STEP; count++) {
            var block = Payloads.readBlock(_payloadId, _hashedBlockCount);
            if (block.length() == 0) {
                _isVerified = Encoding.encodeHex(_sha256.digest()).equals(_part.hash);
                return _isVerified ? :running : :hashMismatch;
            }
            _sha256.update(Encoding.encodeUtf8(block));
            _hashedBlockCount++;
        }
        return :running;
    }

    private function insertChapter(book as Book, entry as RangeEntry) as Symbol {
        if (!book.canStoreRange([_part.startOffset, _part.endOffset])) {
            return :storageFull;
        }
        // A commit starts only without cleanup tasks. This one runs if a new book is never published.
        if (!Library.hasBook(book.id) && !Cleanup.hasTasks()) {
            Cleanup.addTask(book.id, Numbers.MAX_VALUE);
        }
        var insertion = new RangeInsertion(book.chapters, entry);
        _chapterEntry = insertion.remainder;
        return insertion.tryCommit(null) ? :running : :storageFull;
    }

    private function insertPart(book as Book, entry as RangeEntry) as Symbol {
        var insertion = new RangeInsertion(book.parts, entry);
        _partEntry = insertion.remainder;
        var referenceUpdate = new ReferenceUpdate(insertion.addedEntries, insertion.removedEntries);
        return insertion.tryCommit(referenceUpdate) ? :running : :storageFull;
    }

    private function publishRange(book as Book) as Symbol {
        book.title = _group.title;
        book.charCount = _group.charCount;
        book.addStoredRange([_part.startOffset, _part.endOffset]);
        if (!Library.hasBook(book.id)) {
            Library.putBookFirst(book.id);
            Cleanup.removeFirstTask();
        }
        return :committed;
    }
}
