import Toybox.Lang;

// Finds pages in the payload of one part. It holds two storage blocks at a time: a page is shorter
// than a block, so one that starts in the first block ends in the second.
class PartReader {
    private const FORM_FEED_CODE = 12;

    var entry as RangeEntry;
    private var _payloadId as Number;
    private var _pageBreak as String;
    private var _layout as PageLayout;
    // Starts with the header of a page.
    private var _loadedText as String = "";
    // The pages that start in the first loaded block cover these offsets of the payload.
    private var _loadedRange as OffsetRange = [0, 0];

    function initialize(partEntry as RangeEntry) {
        entry = partEntry;
        _payloadId = partEntry.content["payloadId"] as Number;
        _pageBreak = FORM_FEED_CODE.toChar().toString();
        _layout = new PageLayout(
            Texts.getTextBefore(Payloads.readBlock(_payloadId, 0), _pageBreak)
        );
    }

    // Returns null when the watch has lost that block.
    function findPage(bookOffset as Number) as Page? {
        var payloadOffset = entry.content["payloadOffset"] as Number;
        var offset = bookOffset - payloadOffset;
        if (offset < _loadedRange[0] || offset >= _loadedRange[1]) {
            loadBlocks(offset);
        }

        var text = _loadedText;
        var nextText = Texts.getTextAfter(text, _pageBreak);
        while (readStartOffset(nextText) <= offset) {
            text = nextText;
            nextText = Texts.getTextAfter(text, _pageBreak);
        }
        if (readStartOffset(text) > offset || readStartOffset(nextText) == Numbers.MAX_VALUE) {
            return null;
        }

        var pageOffset = payloadOffset + readStartOffset(text);
        var startOffset = Numbers.getMax(pageOffset, entry.startOffset);
        var endOffset = Numbers.getMin(payloadOffset + readStartOffset(nextText), entry.endOffset);
        var body = Texts.getTextAfter(Texts.getTextBefore(text, _pageBreak), "\n");
        return new Page([startOffset, endOffset], readLines(body, pageOffset), _layout);
    }

    // A line can start with a correction of its offset, followed by a tab.
    private function readLines(body as String, pageOffset as Number) as Array<String> {
        var lines = Texts.splitLines(body);
        var lineOffset = pageOffset;
        for (var index = 0; index < lines.size(); index++) {
            var line = lines[index];
            var correction = line.find("\t") != null ? line.toNumber() : null;
            if (correction != null) {
                lineOffset += correction;
                line = Texts.getTextAfter(line, "\t");
            }
            if (line.length() > 0) {
                lines[index] = getVisibleText(line, lineOffset);
                lineOffset += line.length() + _layout.lineBreakLength;
            }
        }
        return lines;
    }

    // Omits the text outside `entry`, which a newer part shows. A space replaces a whole line,
    // because the lines after it might not fit higher on a round screen.
    private function getVisibleText(line as String, lineOffset as Number) as String {
        var startOffset = Numbers.getMax(lineOffset, entry.startOffset);
        var text = Texts.dropPrefix(line, Texts.countCodePoints(line, startOffset - lineOffset));
        text = Texts.getPrefix(text, Texts.countCodePoints(text, entry.endOffset - startOffset));
        return text.length() > 0 ? text : " ";
    }

    private function loadBlocks(offset as Number) as Void {
        _loadedText = readPages(0);
        var nextText = readPages(1);
        for (var blockIndex = 2; readStartOffset(nextText) <= offset; blockIndex++) {
            _loadedText = nextText;
            nextText = readPages(blockIndex);
        }
        _loadedRange = [readStartOffset(_loadedText), readStartOffset(nextText)];
    }

    // Returns the text from the first page that starts in the block to the end of the next block.
    private function readPages(blockIndex as Number) as String {
        var text =
            Payloads.readBlock(_payloadId, blockIndex) +
            Payloads.readBlock(_payloadId, blockIndex + 1);
        return Texts.getTextAfter(text, _pageBreak);
    }

    // Returns Numbers.MAX_VALUE when `text` does not start with a page header.
    private function readStartOffset(text as String) as Number {
        var offset = text.toNumber();
        return offset != null ? offset : Numbers.MAX_VALUE;
    }
}
