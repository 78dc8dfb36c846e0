import Toybox.Graphics;
import Toybox.Lang;

module TransferDrawing {
    function drawTransfer(dc as Graphics.Dc, request as GroupRequest) as Void {
        var theme = Themes.getMenuTheme();
        var percent = request.getPercent();
        Drawing.clearScreen(dc, theme);
        Drawing.setColor(dc, theme.track);
        Drawing.drawRing(dc, 100, Display.toX(2.3));
        Drawing.setColor(dc, theme.accent);
        Drawing.drawRing(dc, percent, Display.toX(2.3));

        var title = Drawing.fitText(request.header.title, Graphics.FONT_XTINY, Display.toX(72), 1);
        if (request.isSaved && percent == 100) {
            Drawing.drawNotice(dc, theme, Icons.CHECK, Rez.Strings.Saved, title);
            return;
        }
        Drawing.setColor(dc, theme.secondaryText);
        Drawing.drawCenteredText(
            dc,
            26,
            Graphics.FONT_XTINY,
            Labels.loadText(Rez.Strings.Receiving)
        );
        Drawing.drawCenteredText(
            dc,
            71,
            Graphics.FONT_XTINY,
            Labels.loadText(Rez.Strings.KeepOpen)
        );
        Drawing.setColor(dc, theme.text);
        drawPercent(dc, percent);
        Drawing.drawCenteredText(dc, 61, Graphics.FONT_XTINY, title);
    }

    // Not every number font has a percent sign, so it comes from a text font on the same baseline.
    function drawPercent(dc as Graphics.Dc, percent as Number) as Void {
        var digitFont = Graphics.FONT_NUMBER_MILD;
        var signFont = Graphics.FONT_MEDIUM;
        var digits = percent.toString();
        var x =
            Display.toX(50) +
            (dc.getTextWidthInPixels(digits, digitFont) - dc.getTextWidthInPixels("%", signFont)) /
                2;
        var baseline = Display.toY(50);
        dc.drawText(
            x,
            baseline - Graphics.getFontAscent(digitFont),
            digitFont,
            digits,
            Graphics.TEXT_JUSTIFY_RIGHT
        );
        dc.drawText(
            x,
            baseline - Graphics.getFontAscent(signFont),
            signFont,
            "%",
            Graphics.TEXT_JUSTIFY_LEFT
        );
    }
}
