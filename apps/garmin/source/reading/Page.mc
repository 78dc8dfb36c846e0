import Toybox.Lang;

// One screen of text. An empty line stands for the space between two paragraphs.
class Page {
    private const FIRST_CJK_CODE_POINT = 0x2e80;

    var startOffset as Number;
    var endOffset as Number;
    var lines as Array<String>;
    var layout as PageLayout;

    function initialize(
        range as OffsetRange,
        pageLines as Array<String>,
        pageLayout as PageLayout
    ) {
        startOffset = range[0];
        endOffset = range[1];
        lines = pageLines;
        layout = pageLayout;
    }

    // Returns the leading lines that fit in `maxLength` code points.
    function getExcerpt(maxLength as Number) as String {
        var excerpt = lines.size() > 0 ? Texts.getPrefix(lines[0], maxLength) : "";
        for (
            var index = 1;
            index < lines.size() && excerpt.length() + lines[index].length() < maxLength;
            index++
        ) {
            var line = lines[index];
            var needsSpace =
                line.length() > 0 && line.toCharArray()[0].toNumber() < FIRST_CJK_CODE_POINT;
            excerpt += needsSpace ? " " + line : line;
        }
        return excerpt;
    }
}
