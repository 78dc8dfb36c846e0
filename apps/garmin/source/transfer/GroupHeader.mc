import Toybox.Lang;

// One part of a validated `book` message.
class PartHeader {
    var chapter as Fields;
    var startOffset as Number;
    var endOffset as Number;
    var byteCount as Number;
    var hash as String;

    function initialize(chapterFields as Fields, fields as Fields) {
        chapter = chapterFields;
        startOffset = fields["startOffset"] as Number;
        endOffset = fields["endOffset"] as Number;
        byteCount = fields["len"] as Number;
        hash = fields["hash"] as String;
    }
}

// A validated `book` message.
class GroupHeader {
    var transferId as String;
    var requestId as String;
    var bookId as String;
    var revision as Number;
    var title as String;
    var charCount as Number;
    // The parts of all chapters, in order.
    var parts as Array<PartHeader> = [] as Array<PartHeader>;
    var byteCount as Number = 0;
    // Computed from the chapters and the hashes of their parts, never copied from the message.
    var listingHash as String;
    // The progress of the whole transfer before and after this group.
    var startPercent as Number = 0;
    var endPercent as Number = 100;

    function initialize(message as Fields) {
        transferId = message["transferId"] as String;
        requestId = message["requestId"] as String;
        bookId = message["bookId"] as String;
        revision = message["revision"] as Number;
        title = message["title"] as String;
        charCount = message["charCount"] as Number;
        if (Validation.isPercentRange(message["percentRange"])) {
            var percentRange = message["percentRange"] as [Number, Number];
            startPercent = percentRange[0];
            endPercent = percentRange[1];
        }

        var sha256 = Encoding.createSha256();
        var chapters = message["chapters"] as Array<Fields>;
        for (var index = 0; index < chapters.size(); index++) {
            sha256.update(Encoding.encodeUtf8(addChapter(chapters[index])));
        }
        listingHash = Encoding.encodeHex(sha256.digest());
    }

    // Returns the chapter's lines of the group listing.
    private function addChapter(chapter as Fields) as String {
        var fields = [
            chapter["id"],
            chapter["startOffset"],
            chapter["endOffset"],
            chapter["title"],
        ];
        var listing = Lang.format("$1$ $2$ $3$ $4$\n", fields);
        var chapterParts = chapter["parts"] as Array<Fields>;
        for (var index = 0; index < chapterParts.size(); index++) {
            var part = new PartHeader(chapter, chapterParts[index]);
            parts.add(part);
            byteCount += part.byteCount;
            listing += Lang.format("$1$ $2$ $3$\n", [part.startOffset, part.endOffset, part.hash]);
        }
        return listing;
    }
}
