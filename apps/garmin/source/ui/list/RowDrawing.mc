import Toybox.Graphics;
import Toybox.Lang;

module RowDrawing {
    const FOCUSED_HEIGHT_PERCENT = 38;
    const NEIGHBOR_HEIGHT_PERCENT = 15;
    const DETAIL_FONT = Graphics.FONT_XTINY;

    function drawFocusedRow(dc as Graphics.Dc, row as Row) as Void {
        var cardHeight = Display.toY(FOCUSED_HEIGHT_PERCENT);
        Drawing.setColor(dc, row.focusColor);
        dc.fillRoundedRectangle(
            Display.toX(8),
            Display.toY(50) - cardHeight / 2,
            Display.toX(84),
            cardHeight,
            Display.toX(9)
        );

        var left = Display.toX(14);
        var width = Display.toX(72);
        var fitsOneLine = dc.getTextWidthInPixels(row.title, Graphics.FONT_TINY) <= width;
        var hasOnlyTitle = row.caption == null && row.value == null && row.progressPercent == null;
        var titleFont = fitsOneLine || hasOnlyTitle ? Graphics.FONT_TINY : DETAIL_FONT;
        var title = Drawing.fitText(row.title, titleFont, width, 2);
        var titleHeight = dc.getTextDimensions(title, titleFont)[1];
        var detailHeight = Graphics.getFontHeight(DETAIL_FONT);
        var footerHeight = row.value != null || row.progressPercent != null ? detailHeight : 0;
        // The card has room for three lines.
        var caption = titleHeight + footerHeight < 3 * detailHeight ? row.caption : null;
        var captionHeight = caption != null ? detailHeight : 0;
        var titleTop = Display.toY(50) - (titleHeight + footerHeight - captionHeight) / 2;
        var footerTop = titleTop + titleHeight;

        var theme = Themes.getMenuTheme();
        Drawing.setColor(dc, theme.text);
        if (caption != null) {
            dc.drawText(
                left,
                titleTop - captionHeight,
                DETAIL_FONT,
                caption,
                Graphics.TEXT_JUSTIFY_LEFT
            );
        }
        Drawing.setColor(dc, Graphics.COLOR_WHITE);
        dc.drawText(left, titleTop, titleFont, title, Graphics.TEXT_JUSTIFY_LEFT);
        if (row.value != null) {
            Drawing.setColor(dc, theme.accent);
            dc.drawText(left, footerTop, DETAIL_FONT, row.value, Graphics.TEXT_JUSTIFY_LEFT);
        }
        var percent = row.progressPercent;
        if (percent != null) {
            var barWidth = width - dc.getTextWidthInPixels(" 100%", DETAIL_FONT);
            var barY = footerTop + detailHeight / 2;
            Drawing.setColor(dc, Themes.blendColors(theme.text, row.focusColor, 28));
            Drawing.drawBar(dc, left, barY, barWidth);
            Drawing.setColor(dc, theme.text);
            Drawing.drawBar(dc, left, barY, (barWidth * percent) / 100);
            dc.drawText(
                left + width,
                footerTop,
                DETAIL_FONT,
                Labels.formatPercent(percent),
                Graphics.TEXT_JUSTIFY_RIGHT
            );
        }
    }

    function drawNeighborRow(dc as Graphics.Dc, row as Row, centerPercent as Number) as Void {
        var theme = Themes.getMenuTheme();
        drawNeighborCard(dc, theme, centerPercent);
        var left = Display.toX(20);
        var right = Display.toX(80);
        var titleY = Display.toY(centerPercent);

        var percent = row.progressPercent;
        if (percent != null) {
            var barY = titleY + Display.toY(4.2);
            titleY -= Display.toY(1.8);
            Drawing.setColor(dc, theme.track);
            Drawing.drawBar(dc, left, barY, right - left);
            Drawing.setColor(dc, theme.accent);
            Drawing.drawBar(dc, left, barY, ((right - left) * percent) / 100);
        }
        var icon = row.icon;
        if (icon != null) {
            Drawing.setColor(dc, theme.accent);
            Icons.drawIcon(dc, icon, [left + Display.toX(2), titleY], Display.toX(5));
            left += Display.toX(7);
        }
        Drawing.setColor(dc, theme.text);
        var title = Drawing.fitText(row.title, DETAIL_FONT, right - left, 1);
        dc.drawText(
            left,
            titleY,
            DETAIL_FONT,
            title,
            Graphics.TEXT_JUSTIFY_LEFT | Graphics.TEXT_JUSTIFY_VCENTER
        );
    }

    // A 64-color display has no dark gray, so the card is an outline there.
    function drawNeighborCard(dc as Graphics.Dc, theme as Theme, centerPercent as Number) as Void {
        var height = Display.toY(NEIGHBOR_HEIGHT_PERCENT);
        var top = Display.toY(centerPercent) - height / 2;
        if (Display.IS_AMOLED) {
            Drawing.setColor(dc, Themes.AMOLED_SURFACE_COLOR);
            dc.fillRoundedRectangle(Display.toX(15), top, Display.toX(70), height, Display.toX(6));
        } else {
            Drawing.setColor(dc, theme.track);
            dc.setPenWidth(2);
            dc.drawRoundedRectangle(Display.toX(15), top, Display.toX(70), height, Display.toX(6));
        }
    }
}
