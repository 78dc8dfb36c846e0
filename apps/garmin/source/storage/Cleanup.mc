import Toybox.Lang;

// Frees the text of a book up to an offset, a few entries per step. The tasks are stored,
// because storage keys cannot be enumerated: text that a restart left behind would stay forever.
module Cleanup {
    // A part takes about ten storage operations.
    const MAX_PARTS_PER_STEP = 10;
    // "installationId" is restored last, so that it changes if "stateVersion" is lost.
    const KEYS_OF_EMPTY_LIBRARY =
        ["formatVersion", "settings", "stateVersion", "installationId"] as Array<String>;

    function addTask(bookId as String, endOffset as Number) as Void {
        var tasks = loadTasks();
        tasks.add({ "bookId" => bookId, "endOffset" => endOffset });
        Store.writeValue("cleanupTasks", tasks);
    }

    function hasTasks() as Boolean {
        return loadTasks().size() > 0;
    }

    function removeFirstTask() as Void {
        Store.writeValue("cleanupTasks", loadTasks().slice(1, null));
    }

    function runStep() as Void {
        Quota.releaseReserve();
        var task = loadTasks()[0];
        var book = new Book(task["bookId"] as String);
        var endOffset = task["endOffset"] as Number;

        if (!tryRemoveParts(book, endOffset) && !tryRemoveChapters(book, endOffset)) {
            book.removeRangesBefore(endOffset);
            removeFirstTask();
            deleteLeakedValues();
        }
    }

    // If the watch loses a value, nothing refers to the values that it listed. They can be
    // identified only when no text remains.
    function deleteLeakedValues() as Void {
        var partial = new PartialPayload();
        if (Library.getBookIds().size() == 0 && partial.payloadId == 0) {
            Store.deleteValuesExcept(KEYS_OF_EMPTY_LIBRARY);
        }
    }

    // Returns false when it has removed nothing.
    function tryRemoveParts(book as Book, endOffset as Number) as Boolean {
        var window = book.parts.loadWindow(0);
        var parts = window.getEntries();
        var count = Numbers.getMin(countEntriesBefore(parts, endOffset), MAX_PARTS_PER_STEP);
        var referenceUpdate = new ReferenceUpdate([] as Array<RangeEntry>, parts.slice(0, count));
        return count > 0 && window.tryReplaceEntries(parts.slice(count, null), referenceUpdate);
    }

    // Returns false when it has removed nothing.
    function tryRemoveChapters(book as Book, endOffset as Number) as Boolean {
        var window = book.chapters.loadWindow(0);
        var chapters = window.getEntries();
        var count = countEntriesBefore(chapters, endOffset);
        return count > 0 && window.tryReplaceEntries(chapters.slice(count, null), null);
    }

    function countEntriesBefore(entries as Array<RangeEntry>, endOffset as Number) as Number {
        var count = 0;
        while (count < entries.size() && entries[count].endOffset <= endOffset) {
            count++;
        }
        return count;
    }

    function loadTasks() as Array<Dictionary> {
        return Store.readArray("cleanupTasks") as Array<Dictionary>;
    }
}
