import Toybox.Lang;

// One screen of text. An empty line stands for the space between two paragraphs, and a single
// space for a line without text.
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
        var excerpt = "";
        for (var index = 0; index < lines.size(); index++) {
            var line = lines[index].equals(" ") ? "" : lines[index];
            if (excerpt.length() == 0) {
                excerpt = Texts.getPrefix(line, maxLength);
            } else if (excerpt.length() + line.length() >= maxLength) {
                return excerpt;
            } else if (line.length() > 0) {
                var needsSpace = line.toCharArray()[0].toNumber() < FIRST_CJK_CODE_POINT;
                excerpt += needsSpace ? " " + line : line;
            }
        }
        return excerpt;
    }
}
