import Toybox.Lang;

// Frees the text of a book up to an offset, a few entries per step. The tasks are stored,
// because storage keys cannot be enumerated: text that a restart left behind would stay forever.
module Cleanup {
    // A part takes about ten storage operations, and a power loss leaks the parts of its step.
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

        var removedParts = removeEntriesBefore(book.parts, endOffset, MAX_PARTS_PER_STEP);
        if (removedParts.size() > 0) {
            Payloads.addEntryReferences(removedParts, -1);
        } else if (removeEntriesBefore(book.chapters, endOffset, Numbers.MAX_VALUE).size() == 0) {
            book.removeRangesBefore(endOffset);
            removeFirstTask();
            deleteLeakedValues();
        }
    }

    // A power loss between two writes can leave values that nothing refers to. They can be
    // identified only when no text remains.
    function deleteLeakedValues() as Void {
        var partial = new PartialPayload();
        if (Library.getBookIds().size() == 0 && partial.payloadId == 0) {
            Store.deleteValuesExcept(KEYS_OF_EMPTY_LIBRARY);
        }
    }

    // Returns the entries that it removed from the first window.
    function removeEntriesBefore(
        rangeIndex as RangeIndex,
        endOffset as Number,
        maxCount as Number
    ) as Array<RangeEntry> {
        var window = rangeIndex.loadWindow(0);
        var entries = window.getEntries();
        var endIndex = Numbers.getMin(entries.size(), maxCount);
        var count = 0;
        while (count < endIndex && entries[count].endOffset <= endOffset) {
            count++;
        }
        var isRemoved = count > 0 && window.tryReplaceEntries(entries.slice(count, null));
        return entries.slice(0, isRemoved ? count : 0);
    }

    function loadTasks() as Array<Dictionary> {
        return Store.readArray("cleanupTasks") as Array<Dictionary>;
    }
}
