import Toybox.Graphics;
import Toybox.Lang;

// Each stroke is a polyline `[x0, y0, x1, y1, ...]` on a grid from -10 to 10.
typedef Icon as Array<Array<Number> >;

module Icons {
    const GRID_SIZE = 20;
    const BOOK =
        [
            [0, -5, -3, -7, -10, -7, -10, 6, -3, 6, 0, 8],
            [0, -5, 3, -7, 10, -7, 10, 6, 3, 6, 0, 8, 0, -5],
        ] as Icon;
    const BOOKMARK = [[-7, -9, 7, -9, 7, 9, 0, 4, -7, 9, -7, -9]] as Icon;
    const CHECK = [[-9, 1, -3, 7, 9, -6]] as Icon;
    const CROSS =
        [
            [-7, -7, 7, 7],
            [7, -7, -7, 7],
        ] as Icon;
    const MINUS = [[-8, 0, 8, 0]] as Icon;
    const PLUS =
        [
            [-8, 0, 8, 0],
            [0, -8, 0, 8],
        ] as Icon;
    const PREVIOUS = [[3, -8, -5, 0, 3, 8]] as Icon;
    const NEXT = [[-3, -8, 5, 0, -3, 8]] as Icon;
    const PAUSE =
        [
            [-4, -8, -4, 8],
            [4, -8, 4, 8],
        ] as Icon;

    function drawIcon(
        dc as Graphics.Dc,
        icon as Icon,
        center as [Number, Number],
        size as Number
    ) as Void {
        var penWidth = Numbers.clampValue(size / 7, 2, Display.toX(1.4));
        dc.setPenWidth(penWidth);
        for (var strokeIndex = 0; strokeIndex < icon.size(); strokeIndex++) {
            var stroke = icon[strokeIndex];
            var previousX = 0;
            var previousY = 0;
            for (var index = 0; index < stroke.size(); index += 2) {
                var x = center[0] + (stroke[index] * size) / GRID_SIZE;
                var y = center[1] + (stroke[index + 1] * size) / GRID_SIZE;
                dc.fillCircle(x, y, penWidth / 2);
                if (index > 0) {
                    dc.drawLine(previousX, previousY, x, y);
                }
                previousX = x;
                previousY = y;
            }
        }
    }
}
