import Toybox.Lang;

// `[startOffset, endOffset]`; the end is exclusive.
typedef OffsetRange as [Number, Number];

// Operations on ascending lists of ranges that neither overlap nor touch.
module Ranges {
    function addRange(
        ranges as Array<OffsetRange>,
        addedRange as OffsetRange
    ) as Array<OffsetRange> {
        var rangesBefore = [] as Array<OffsetRange>;
        var rangesAfter = [] as Array<OffsetRange>;
        var startOffset = addedRange[0];
        var endOffset = addedRange[1];
        for (var index = 0; index < ranges.size(); index++) {
            var range = ranges[index];
            if (range[1] < startOffset) {
                rangesBefore.add(range);
            } else if (range[0] > endOffset) {
                rangesAfter.add(range);
            } else {
                startOffset = Numbers.getMin(startOffset, range[0]);
                endOffset = Numbers.getMax(endOffset, range[1]);
            }
        }
        rangesBefore.add([startOffset, endOffset]);
        rangesBefore.addAll(rangesAfter);
        return rangesBefore;
    }

    function removeRangesBefore(
        ranges as Array<OffsetRange>,
        offset as Number
    ) as Array<OffsetRange> {
        var remainingRanges = [] as Array<OffsetRange>;
        for (var index = 0; index < ranges.size(); index++) {
            var range = ranges[index];
            if (range[1] > offset) {
                remainingRanges.add([Numbers.getMax(range[0], offset), range[1]]);
            }
        }
        return remainingRanges;
    }
}
