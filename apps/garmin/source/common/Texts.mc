import Toybox.Lang;

// String operations that are defined for every length. Lengths count code points.
module Texts {
    const MAX_BMP_CODE_POINT = 0xffff;

    function getPrefix(text as String, length as Number) as String {
        if (length == 0) {
            return "";
        }
        return length < text.length() ? text.substring(0, length) as String : text;
    }

    function dropPrefix(text as String, length as Number) as String {
        return length < text.length() ? text.substring(length, null) as String : "";
    }

    // Counts those in the first `codeUnitCount` UTF-16 code units, the unit of book offsets.
    function countCodePoints(text as String, codeUnitCount as Number) as Number {
        if (codeUnitCount >= 2 * text.length()) {
            return text.length();
        }
        var characters = text.toCharArray();
        var maxCount = characters.size();
        var count = 0;
        for (var offset = 0; offset < codeUnitCount && count < maxCount; count++) {
            offset += characters[count].toNumber() > MAX_BMP_CODE_POINT ? 2 : 1;
        }
        return count;
    }

    // Returns all of `text` when it does not contain `separator`.
    function getTextBefore(text as String, separator as String) as String {
        var index = text.find(separator);
        return index == null ? text : getPrefix(text, index);
    }

    // Returns an empty string when `text` does not contain `separator`.
    function getTextAfter(text as String, separator as String) as String {
        var index = text.find(separator);
        return index == null ? "" : dropPrefix(text, index + separator.length());
    }

    function splitLines(text as String) as Array<String> {
        var lines = [] as Array<String>;
        var remainingText = text;
        while (remainingText.length() > 0) {
            lines.add(getTextBefore(remainingText, "\n"));
            remainingText = getTextAfter(remainingText, "\n");
        }
        return lines;
    }
}
