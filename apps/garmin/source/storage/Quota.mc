import Toybox.Lang;

// Connect IQ has no query for free space, so the reader counts what it stores.
module Quota {
    // Device profiles state 10 MB. The rest holds keys, records, bookmarks and the partial payload.
    const CAPACITY_BYTES = 9000000;
    // A multiple of the length of RESERVE_PATTERN that exceeds one index page.
    const RESERVE_BYTES = 7680;
    const RESERVE_PATTERN = "reserved space ";

    function getFreeBytes() as Number {
        return Numbers.getMax(0, CAPACITY_BYTES - getUsedBytes());
    }

    function getUsedBytes() as Number {
        return Store.readCount("usedBytes");
    }

    function setUsedBytes(byteCount as Number) as Void {
        Store.writeValue("usedBytes", byteCount);
    }

    // A removal must write before it can delete. The reserve guarantees space for that.
    function allocateReserve() as Void {
        if (Store.readValue("reserve") != null) {
            return;
        }
        var reserve = RESERVE_PATTERN;
        while (reserve.length() < RESERVE_BYTES) {
            reserve += reserve;
        }
        Store.writeValue("reserve", reserve);
    }

    function releaseReserve() as Void {
        Store.deleteValue("reserve");
    }
}
