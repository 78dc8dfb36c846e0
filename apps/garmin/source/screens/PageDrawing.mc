import Toybox.Graphics;
import Toybox.Lang;

module PageDrawing {
    // The distance of the clock's and the footer's centers from the edge. The phone's
    // `createGarminPageLayout` keeps the text clear of both.
    const STATUS_CENTER_PERCENT = 10;

    function drawSession(
        dc as Graphics.Dc,
        session as ReadingSession,
        autoPager as AutoPager,
        settings as Settings
    ) as Void {
        var theme = Themes.getTheme(settings.themeIndex);
        Drawing.clearScreen(dc, theme);
        var page = session.page;
        if (page == null) {
            drawMissingPage(dc, session, theme);
            return;
        }

        Drawing.setColor(
            dc,
            Themes.blendColors(theme.text, theme.background, settings.brightnessPercent)
        );
        drawLines(dc, page);

        Drawing.setColor(dc, theme.secondaryText);
        Drawing.drawCenteredText(
            dc,
            STATUS_CENTER_PERCENT,
            Graphics.FONT_XTINY,
            Labels.formatClock()
        );
        var chapter = session.chapter;
        if (chapter != null) {
            drawFooter(dc, chapter, page);
        }
        if (settings.isAutoPageOn && autoPager.isPaused) {
            drawStatusIcon(dc, Icons.PAUSE, 35);
        }

        Drawing.setColor(dc, theme.accent);
        if (session.bookmarks.hasBookmark(page)) {
            drawStatusIcon(dc, Icons.BOOKMARK, 65);
        }
        if (autoPager.isRunning()) {
            drawCountdown(dc, autoPager.getRemainingPercent());
        }
    }

    function drawLines(dc as Graphics.Dc, page as Page) as Void {
        var layout = page.layout;
        var isCentered = layout.left == 0;
        var x = isCentered ? Display.toX(50) : layout.left;
        var justification = isCentered ? Graphics.TEXT_JUSTIFY_CENTER : Graphics.TEXT_JUSTIFY_LEFT;
        var y = layout.top;
        for (var index = 0; index < page.lines.size(); index++) {
            var line = page.lines[index];
            if (line.length() == 0) {
                y += layout.paragraphSpacing;
            } else {
                dc.drawText(x, y, layout.font, line, justification);
                y += layout.lineHeight;
            }
        }
    }

    // The chapter number is omitted where it would reach the countdown ring.
    function drawFooter(dc as Graphics.Dc, chapter as RangeEntry, page as Page) as Void {
        var progress = Labels.formatPercent(chapter.getPercentAt(page.endOffset));
        var chapterNumber = (chapter.content["index"] as Number) + 1;
        var label = Labels.formatText(Rez.Strings.ChapterNumber, [chapterNumber]);
        var font = Graphics.FONT_XTINY;
        var gap = Display.toX(4.5);
        var labelWidth = dc.getTextWidthInPixels(label, font);
        var progressWidth = dc.getTextWidthInPixels(progress, font);
        if (labelWidth + gap + progressWidth > Display.toX(Display.IS_ROUND ? 40 : 80)) {
            Drawing.drawCenteredText(dc, 100 - STATUS_CENTER_PERCENT, font, progress);
            return;
        }

        var dotX = Display.toX(50) + (labelWidth - progressWidth) / 2;
        var y = Display.toY(100 - STATUS_CENTER_PERCENT);
        dc.drawText(dotX - (gap + labelWidth) / 2, y, font, label, Drawing.CENTERED);
        // The Japanese and Korean fonts have no middle dot.
        dc.fillCircle(dotX, y, Display.toX(0.5));
        dc.drawText(dotX + (gap + progressWidth) / 2, y, font, progress, Drawing.CENTERED);
    }

    function drawStatusIcon(dc as Graphics.Dc, icon as Icon, xPercent as Number) as Void {
        Icons.drawIcon(
            dc,
            icon,
            [Display.toX(xPercent), Display.toY(STATUS_CENTER_PERCENT)],
            Display.toX(5)
        );
    }

    // A ring would cross the text of a rectangular screen, which gets a bar below the footer.
    function drawCountdown(dc as Graphics.Dc, percent as Number) as Void {
        if (Display.IS_ROUND) {
            Drawing.drawRing(dc, percent, Display.toX(1.4));
        } else {
            Drawing.drawBar(
                dc,
                Display.toX(20),
                Display.toY(97),
                (Display.toX(60) * percent) / 100
            );
        }
    }

    function drawMissingPage(dc as Graphics.Dc, session as ReadingSession, theme as Theme) as Void {
        if (session.isAtBookEnd()) {
            Drawing.drawNotice(dc, theme, Icons.CHECK, Rez.Strings.TheEnd, session.book.title);
        } else {
            Drawing.drawNotice(
                dc,
                theme,
                Icons.BOOK,
                Rez.Strings.NotOnWatch,
                Labels.loadText(Rez.Strings.NotOnWatchHint)
            );
        }
    }
}
