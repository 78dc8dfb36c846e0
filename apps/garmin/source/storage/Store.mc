import Toybox.Application.Storage;
import Toybox.Lang;

typedef StoredValue as
    Number or String or Dictionary or Array<String> or Array<Dictionary> or Array<RangeRecord>;

// Typed access to the app's key-value storage. Every value must stay below 8 KB.
module Store {
    function readValue(key as String) as Object? {
        return Storage.getValue(key);
    }

    // Returns 0 for a missing key.
    function readCount(key as String) as Number {
        var value = readValue(key);
        return value instanceof Lang.Number ? value : 0;
    }

    // Returns an empty array for a missing key.
    function readArray(key as String) as Array {
        var value = readValue(key);
        return value instanceof Lang.Array ? value : [];
    }

    // Throws Lang.StorageFullException.
    function writeValue(key as String, value as StoredValue) as Void {
        Storage.setValue(key, value as Storage.ValueType);
    }

    // Returns false when the storage is full.
    function tryWriteValue(key as String, value as StoredValue) as Boolean {
        try {
            writeValue(key, value);
        } catch (exception instanceof Lang.StorageFullException) {
            return false;
        }
        return true;
    }

    // Returns the new count.
    function addToCount(key as String, amount as Number) as Number {
        var count = readCount(key) + amount;
        writeValue(key, count);
        return count;
    }

    function deleteValue(key as String) as Void {
        Storage.deleteValue(key);
    }

    // A power loss during the call can delete the values of `keptKeys` too.
    function deleteValuesExcept(keptKeys as Array<String>) as Void {
        var keptValues = [] as Array<Object?>;
        for (var index = 0; index < keptKeys.size(); index++) {
            keptValues.add(readValue(keptKeys[index]));
        }
        Storage.clearValues();
        for (var index = 0; index < keptKeys.size(); index++) {
            if (keptValues[index] != null) {
                writeValue(keptKeys[index], keptValues[index] as StoredValue);
            }
        }
    }
}
