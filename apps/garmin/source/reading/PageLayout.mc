import Toybox.Graphics;
import Toybox.Lang;

// The first line of a payload. Lengths are in pixels.
class PageLayout {
    var font as Graphics.FontDefinition;
    var lineHeight as Number;
    var paragraphSpacing as Number;
    var top as Number;
    // With 0, each line is centered.
    var left as Number;
    // The offsets between two lines, not pixels: 1 for a space, or 0.
    var lineBreakLength as Number;
    private var _unreadText as String;

    function initialize(layoutLine as String) {
        _unreadText = layoutLine;
        font =
            Display.TEXT_FONTS[Numbers.clampValue(readNumber(), 0, Display.TEXT_FONTS.size() - 1)];
        lineHeight = readNumber();
        paragraphSpacing = readNumber();
        top = readNumber();
        left = readNumber();
        lineBreakLength = readNumber();
    }

    private function readNumber() as Number {
        var number = _unreadText.toNumber();
        _unreadText = Texts.getTextAfter(_unreadText, " ");
        return number != null ? number : 0;
    }
}
