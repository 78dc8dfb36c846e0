import Toybox.Lang;

// A row knows the keys of its neighbors, so a list loads only the rows on the screen.
class Row {
    var key as Number;
    var previousKey as Number? = null;
    var nextKey as Number? = null;
    var scrollPercent as Number = 0;

    var title as String;
    // Shown above the title while the row has the focus.
    var caption as String? = null;
    // Shown below the title while the row has the focus.
    var value as String? = null;
    var progressPercent as Number? = null;
    var icon as Icon? = null;
    var focusColor as Number = Themes.selectColor(Themes.FOCUS_COLOR);

    function initialize(rowKey as Number, rowTitle as String) {
        key = rowKey;
        title = rowTitle;
    }

    // For a list whose keys are the indexes 0 to `rowCount` - 1.
    function linkByIndex(rowCount as Number) as Row {
        previousKey = key > 0 ? key - 1 : null;
        nextKey = key < rowCount - 1 ? key + 1 : null;
        scrollPercent = Numbers.getPercent(key, rowCount - 1);
        return self;
    }
}
