import Toybox.Lang;
import Toybox.System;

module StateMessages {
    const PROTOCOL_VERSION = 1;

    function createWatchInfo() as Dictionary {
        var identifier = System.getDeviceSettings().uniqueIdentifier;
        return {
            "type" => "watchInfo",
            "protocolVersion" => PROTOCOL_VERSION,
            "deviceId" => identifier == null
                ? "garmin"
                : Texts.getPrefix(identifier, Validation.MAX_ID_LENGTH),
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
