import Toybox.Lang;

// The stored form of an entry: `[startOffset, endOffset, revision, content]`.
typedef RangeRecord as [Number, Number, Number, Dictionary];

// The offsets for which one chapter or part is the newest revision.
class RangeEntry {
    var startOffset as Number;
    var endOffset as Number;
    var revision as Number;
    var content as Dictionary;

    function initialize(record as RangeRecord) {
        startOffset = record[0];
        endOffset = record[1];
        revision = record[2];
        content = record[3];
    }

    function toRecord() as RangeRecord {
        return [startOffset, endOffset, revision, content];
    }

    function containsOffset(offset as Number) as Boolean {
        return startOffset <= offset && offset < endOffset;
    }

    function getPercentAt(offset as Number) as Number {
        return Numbers.getPercent(offset - startOffset, endOffset - startOffset);
    }

    function copyWithRange(newStartOffset as Number, newEndOffset as Number) as RangeEntry {
        return new RangeEntry([newStartOffset, newEndOffset, revision, content]);
    }
}
