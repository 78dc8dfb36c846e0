import Toybox.Lang;

module StateMessages {
    const PROTOCOL_VERSION = 1;

    function createWatchInfo() as Dictionary {
        return {
            "type" => "watchInfo",
            "protocolVersion" => PROTOCOL_VERSION,
            "deviceId" => Library.getInstallationId(),
            "stateVersion" => Library.getStateVersion(),
            "freeBytes" => Quota.getFreeBytes(),
            "screen" => {
                "shape" => Display.IS_ROUND ? "round" : "square",
                "width" => Display.WIDTH,
                "height" => Display.HEIGHT,
            },
            "bookIds" => Library.getBookIds(),
            "fonts" => FontReport.createReport(),
        };
    }

    function createBookState(book as Book) as Dictionary {
        return {
            "type" => "bookState",
            "bookId" => book.id,
            "stateVersion" => Library.getStateVersion(),
            "storedRanges" => book.storedRanges,
            "readingOffset" => book.readingOffset,
            "positionUpdatedAt" => book.positionUpdatedAt,
        };
    }
}
