import Toybox.Lang;

// Math.min and Math.max need API level 6.
module Numbers {
    const MAX_VALUE = 0x7fffffff;

    function getMin(first as Number, second as Number) as Number {
        return first < second ? first : second;
    }

    function getMax(first as Number, second as Number) as Number {
        return first > second ? first : second;
    }

    function clampValue(value as Number, min as Number, max as Number) as Number {
        return getMax(min, getMin(value, max));
    }

    // Returns a value in [0, 100]. Floats are needed because `part * 100` can overflow.
    function getPercent(part as Number, total as Number) as Number {
        return part >= total ? 100 : clampValue(((100.0 * part) / total).toNumber(), 0, 99);
    }
}
