import Toybox.Lang;
import Toybox.Time;

// The list of books that have stored text.
module Library {
    const FORMAT_VERSION = 1;
    const MAX_BOOK_COUNT = 100;

    // The most recently added or opened book is first.
    function getBookIds() as Array<String> {
        return Store.readArray("bookIds") as Array<String>;
    }

    function hasBook(bookId as String) as Boolean {
        return getBookIds().indexOf(bookId) >= 0;
    }

    function canStoreBook(bookId as String) as Boolean {
        return hasBook(bookId) || getBookIds().size() < MAX_BOOK_COUNT;
    }

    // Adds the book, or moves it if it is already listed.
    function putBookFirst(bookId as String) as Void {
        var otherIds = getBookIds();
        if (otherIds.indexOf(bookId) == 0) {
            return;
        }
        otherIds.remove(bookId);
        Store.writeValue("bookIds", ([bookId] as Array<String>).addAll(otherIds));
    }

    function removeBook(bookId as String) as Void {
        var bookIds = getBookIds();
        if (bookIds.remove(bookId)) {
            Store.writeValue("bookIds", bookIds);
        }
    }

    // Creates the keys that later writes only replace, so that those succeed in full storage.
    function prepareStorage() as Void {
        if (Store.readValue("formatVersion") == null) {
            raiseStateVersion();
            Quota.setUsedBytes(Quota.getUsedBytes());
            Store.writeValue("formatVersion", FORMAT_VERSION);
        }
        Quota.allocateReserve();
    }

    // A new id tells the phone that the storage was erased. `uniqueIdentifier` cannot do that,
    // because it survives a reinstallation.
    function getInstallationId() as String {
        var storedId = Store.readValue("installationId");
        if (storedId instanceof Lang.String) {
            return storedId;
        }
        var newId = Time.now().value().toString();
        Store.tryWriteValue("installationId", newId);
        return newId;
    }

    function getStateVersion() as Number {
        return Store.readCount("stateVersion");
    }

    // Call it before a change of stored text or of a reading position.
    function raiseStateVersion() as Void {
        Store.addToCount("stateVersion", 1);
    }
}
