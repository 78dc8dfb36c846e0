import Toybox.Graphics;
import Toybox.Lang;

typedef RowLoader as (Method(key as Number) as Row);
typedef RowCallback as (Method(key as Number) as Void);

// Shows the focused row in the middle of the screen, between its two neighbors. Call `loadRows`
// before drawing. The constructor runs deep in an input callback, where little stack remains.
class RowList {
    var focusedKey as Number;
    private var _focusedRow as Row? = null;
    private var _previousRow as Row? = null;
    private var _nextRow as Row? = null;
    private var _title as String;
    private var _loadRow as RowLoader;
    private var _onSelect as RowCallback;

    function initialize(
        title as String,
        loadRow as RowLoader,
        onSelect as RowCallback,
        initialKey as Number
    ) {
        _title = title;
        _loadRow = loadRow;
        _onSelect = onSelect;
        focusedKey = initialKey;
    }

    function loadRows() as Void {
        focusRow(_loadRow.invoke(focusedKey));
    }

    function onInput(input as Input) as Void {
        if (input.kind == :next) {
            focusRow(_nextRow);
        } else if (input.kind == :previous) {
            focusRow(_previousRow);
        } else if (input.kind == :back) {
            Navigation.popView();
        } else if (input.kind == :select) {
            selectRow(_focusedRow);
        } else if (input.kind == :tap) {
            selectRow(findRowAt(input.yPercent));
        } else if (input.kind == :hold) {
            focusRow(findRowAt(input.yPercent));
        }
    }

    function drawList(dc as Graphics.Dc) as Void {
        var theme = Themes.getMenuTheme();
        Drawing.clearScreen(dc, theme);
        Drawing.setColor(dc, theme.secondaryText);
        Drawing.drawCenteredText(dc, 8, Graphics.FONT_XTINY, Labels.formatClock());

        if (_previousRow != null) {
            RowDrawing.drawNeighborRow(dc, _previousRow, 22);
        } else {
            Drawing.setColor(dc, theme.text);
            Drawing.drawCenteredText(
                dc,
                21,
                Graphics.FONT_TINY,
                Drawing.fitText(_title, Graphics.FONT_TINY, Display.toX(68), 1)
            );
        }
        var focusedRow = _focusedRow as Row;
        RowDrawing.drawFocusedRow(dc, focusedRow);
        if (_nextRow != null) {
            RowDrawing.drawNeighborRow(dc, _nextRow, 78);
        }
        if (_previousRow != null || _nextRow != null) {
            ScrollIndicator.drawIndicator(dc, theme, focusedRow.scrollPercent);
        }
    }

    private function findRowAt(yPercent as Number) as Row? {
        var halfHeightPercent = RowDrawing.FOCUSED_HEIGHT_PERCENT / 2;
        if (yPercent < 50 - halfHeightPercent) {
            return _previousRow;
        }
        return yPercent > 50 + halfHeightPercent ? _nextRow : _focusedRow;
    }

    private function selectRow(row as Row?) as Void {
        if (row != null) {
            focusRow(row);
            _onSelect.invoke(row.key);
        }
    }

    private function focusRow(row as Row?) as Void {
        if (row != null) {
            focusedKey = row.key;
            _focusedRow = row;
            _previousRow = loadNeighbor(row.previousKey);
            _nextRow = loadNeighbor(row.nextKey);
        }
    }

    private function loadNeighbor(key as Number?) as Row? {
        return key != null ? _loadRow.invoke(key) : null;
    }
}
