import Toybox.Lang;

// A phone message, or an object inside one.
typedef Fields as Dictionary<String, Object?>;

// Checks the fields of a phone message, so that the casts in the other files are safe.
module Validation {
    const ID_CHARACTERS = "abcdefghijklmnopqrstuvwxyz0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ_-";
    const MAX_ID_LENGTH = 40;
    const MAX_TITLE_LENGTH = 80;
    const HASH_LENGTH = 64;
    const MAX_CHUNK_LENGTH = 16384;
    const MAX_PART_BYTES = 65536;
    const MAX_CHAPTER_COUNT = 50;
    // More than a header of 8 KB can list.
    const MAX_PART_COUNT = 75;

    function isText(value as Object?, minLength as Number, maxLength as Number) as Boolean {
        return (
            value instanceof Lang.String &&
            value.length() >= minLength &&
            value.length() <= maxLength
        );
    }

    function isInRange(value as Object?, min as Number, max as Number) as Boolean {
        return value instanceof Lang.Number && value >= min && value <= max;
    }

    function isCount(value as Object?) as Boolean {
        return value instanceof Lang.Number && value >= 0;
    }

    // An id becomes part of a storage key, so it must not contain the separator ":".
    function isId(value as Object?) as Boolean {
        if (!isText(value, 1, MAX_ID_LENGTH)) {
            return false;
        }
        var characters = (value as String).toCharArray();
        for (var index = 0; index < characters.size(); index++) {
            if (ID_CHARACTERS.find(characters[index].toString()) == null) {
                return false;
            }
        }
        return true;
    }

    function isPercentRange(value as Object?) as Boolean {
        return (
            value instanceof Lang.Array &&
            value.size() == 2 &&
            isInRange(value[0] as Object?, 0, 100) &&
            isInRange(value[1] as Object?, 0, 100)
        );
    }

    function isChunk(message as Fields) as Boolean {
        return (
            isCount(message["seq"]) &&
            isCount(message["total"]) &&
            isText(message["data"], 1, MAX_CHUNK_LENGTH)
        );
    }

    function isHeader(message as Fields) as Boolean {
        return (
            isId(message["transferId"]) &&
            isId(message["bookId"]) &&
            isCount(message["revision"]) &&
            isText(message["title"], 0, MAX_TITLE_LENGTH) &&
            isCount(message["charCount"]) &&
            isText(message["hash"], HASH_LENGTH, HASH_LENGTH) &&
            isReadingPrefs(message["readingPrefs"]) &&
            isChapterList(message["chapters"], message["charCount"] as Number)
        );
    }

    function isReadingPrefs(value as Object?) as Boolean {
        if (!(value instanceof Lang.Dictionary)) {
            return false;
        }
        var prefs = value as Fields;
        var theme = prefs["theme"];
        return (
            theme instanceof Lang.String &&
            Themes.NAMES.indexOf(theme) >= 0 &&
            isBrightness(prefs["brightness"]) &&
            prefs["autoPageMode"] instanceof Lang.String &&
            isInRange(prefs["autoPageSeconds"], 3, 60)
        );
    }

    // Garmin's phone SDKs choose the numeric type from the value.
    function isBrightness(value as Object?) as Boolean {
        var isNumeric =
            value instanceof Lang.Number ||
            value instanceof Lang.Float ||
            value instanceof Lang.Double;
        return isNumeric && (value as Float) > 0.19 && (value as Float) <= 1;
    }

    function isChapterList(chapters as Object?, charCount as Number) as Boolean {
        if (
            !(chapters instanceof Lang.Array) ||
            !isInRange(chapters.size(), 1, MAX_CHAPTER_COUNT)
        ) {
            return false;
        }
        var maxPartCount = MAX_PART_COUNT;
        for (var index = 0; index < chapters.size(); index++) {
            var chapter = chapters[index] as Fields;
            if (!hasRangeWithin(chapter, 0, charCount) || !isChapter(chapter, maxPartCount)) {
                return false;
            }
            maxPartCount -= (chapter["parts"] as Array).size();
        }
        return true;
    }

    function isChapter(chapter as Fields, maxPartCount as Number) as Boolean {
        var parts = chapter["parts"];
        return (
            isText(chapter["id"], 1, MAX_ID_LENGTH) &&
            isText(chapter["title"], 0, MAX_TITLE_LENGTH) &&
            isInRange(chapter["index"], 0, Numbers.MAX_VALUE - 1) &&
            parts instanceof Lang.Array &&
            isInRange(parts.size(), 1, maxPartCount) &&
            isPartList(parts, chapter["startOffset"] as Number, chapter["endOffset"] as Number)
        );
    }

    function isPartList(parts as Array, minOffset as Number, maxOffset as Number) as Boolean {
        for (var index = 0; index < parts.size(); index++) {
            var part = parts[index] as Fields;
            var isPart =
                hasRangeWithin(part, minOffset, maxOffset) &&
                isInRange(part["len"], 1, MAX_PART_BYTES) &&
                isText(part["hash"], HASH_LENGTH, HASH_LENGTH);
            if (!isPart) {
                return false;
            }
        }
        return true;
    }

    function hasRangeWithin(value as Fields, minOffset as Number, maxOffset as Number) as Boolean {
        return (
            value instanceof Lang.Dictionary &&
            isInRange(value["startOffset"], minOffset, maxOffset - 1) &&
            isInRange(value["endOffset"], (value["startOffset"] as Number) + 1, maxOffset)
        );
    }
}
