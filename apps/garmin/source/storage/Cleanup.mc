import Toybox.Lang;

// Frees the text of a book up to an offset, one index window per step. The tasks are stored,
// because storage keys cannot be enumerated: text that a restart left behind would stay forever.
module Cleanup {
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

        var removedParts = removeEntriesBefore(book.parts, endOffset);
        if (removedParts.size() > 0) {
            Payloads.addEntryReferences(removedParts, -1);
        } else if (removeEntriesBefore(book.chapters, endOffset).size() == 0) {
            book.removeRangesBefore(endOffset);
            removeFirstTask();
        }
    }

    // Returns the entries that it removed from the first window.
    function removeEntriesBefore(
        rangeIndex as RangeIndex,
        endOffset as Number
    ) as Array<RangeEntry> {
        var window = rangeIndex.loadWindow(0);
        var entries = window.getEntries();
        var count = 0;
        while (count < entries.size() && entries[count].endOffset <= endOffset) {
            count++;
        }
        var isRemoved = count > 0 && window.tryReplaceEntries(entries.slice(count, null));
        return entries.slice(0, isRemoved ? count : 0);
    }

    function loadTasks() as Array<Dictionary> {
        return Store.readArray("cleanupTasks") as Array<Dictionary>;
    }
}
