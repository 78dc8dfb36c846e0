import Toybox.Graphics;
import Toybox.Lang;
import Toybox.Math;

module Drawing {
    const CENTERED as Number = Graphics.TEXT_JUSTIFY_CENTER | Graphics.TEXT_JUSTIFY_VCENTER;

    function clearScreen(dc as Graphics.Dc, theme as Theme) as Void {
        dc.setAntiAlias(true);
        dc.setColor(theme.text, theme.background);
        dc.clear();
    }

    function setColor(dc as Graphics.Dc, color as Number) as Void {
        dc.setColor(color, Graphics.COLOR_TRANSPARENT);
    }

    // Wraps `text` and truncates it after `maxLineCount` lines.
    function fitText(
        text as String,
        font as Graphics.FontDefinition,
        width as Number,
        maxLineCount as Number
    ) as String {
        var fontHeight = Graphics.getFontHeight(font);
        var height = maxLineCount * fontHeight + fontHeight / 2;
        var fittedText = Graphics.fitTextToArea(text, font, width, height, true);
        return fittedText != null ? fittedText : "";
    }

    function drawCenteredText(
        dc as Graphics.Dc,
        yPercent as Number,
        font as Graphics.FontDefinition,
        text as String
    ) as Void {
        dc.drawText(Display.toX(50), Display.toY(yPercent), font, text, CENTERED);
    }

    function drawNotice(
        dc as Graphics.Dc,
        theme as Theme,
        icon as Icon,
        titleId as ResourceId,
        message as String
    ) as Void {
        setColor(dc, theme.accent);
        Icons.drawIcon(dc, icon, [Display.toX(50), Display.toY(29)], Display.toX(20));
        setColor(dc, theme.text);
        drawCenteredText(dc, 50, Graphics.FONT_TINY, Labels.loadText(titleId));
        setColor(dc, theme.secondaryText);
        var lines = fitText(message, Graphics.FONT_XTINY, Display.toX(72), 3);
        dc.drawText(
            Display.toX(50),
            Display.toY(57),
            Graphics.FONT_XTINY,
            lines,
            Graphics.TEXT_JUSTIFY_CENTER
        );
    }

    // Draws clockwise with round ends along the rim. 0 degrees is at 3 o'clock and 90 at 12 o'clock.
    function drawRimArc(
        dc as Graphics.Dc,
        startDegrees as Number,
        sweepDegrees as Number,
        penWidth as Number
    ) as Void {
        // `drawArc` draws a full circle for equal angles.
        if (sweepDegrees <= 0) {
            return;
        }
        var centerX = Display.toX(50);
        var centerY = Display.toY(50);
        var radius = centerX - (penWidth * 3) / 2;
        var angles = [startDegrees, startDegrees - sweepDegrees] as Array<Number>;
        dc.setPenWidth(penWidth);
        dc.drawArc(
            centerX,
            centerY,
            radius,
            Graphics.ARC_CLOCKWISE,
            (angles[0] + 360) % 360,
            (angles[1] + 360) % 360
        );
        for (var index = 0; index < angles.size(); index++) {
            var radians = Math.toRadians(angles[index]);
            dc.fillCircle(
                centerX + radius * Math.cos(radians) + 0.5,
                centerY - radius * Math.sin(radians) + 0.5,
                penWidth / 2
            );
        }
    }

    function drawRing(dc as Graphics.Dc, percent as Number, penWidth as Number) as Void {
        drawRimArc(dc, 90, (percent * 360) / 100, penWidth);
    }

    // Draws a horizontal bar with round ends, centered on `y`.
    function drawBar(dc as Graphics.Dc, x as Number, y as Number, width as Number) as Void {
        var height = Display.toX(1.4);
        if (width > 0) {
            dc.fillRoundedRectangle(
                x,
                y - height / 2,
                Numbers.getMax(width, height),
                height,
                height / 2
            );
        }
    }
}
