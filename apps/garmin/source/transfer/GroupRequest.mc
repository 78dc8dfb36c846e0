import Toybox.Lang;

// Receives one group: verifies the parts that are already stored, answers with `resumeState`,
// stores and verifies the missing parts, then renumbers the later chapters.
class GroupRequest {
    var header as GroupHeader;
    var isSaved as Boolean = false;
    // The code of the `error` that ends this request.
    var errorCode as String? = null;

    private var _outbox as Outbox;
    private var _partial as PartialPayload = new PartialPayload();
    private var _commit as PartCommit? = null;
    private var _renumbering as ChapterRenumbering? = null;
    private var _checkedPartCount as Number = 0;
    private var _missingIndexes as Array<Number> = [] as Array<Number>;
    private var _committedByteCount as Number = 0;
    private var _lastSeq as Number = -1;

    function initialize(groupHeader as GroupHeader, outbox as Outbox) {
        header = groupHeader;
        _outbox = outbox;
    }

    // Returns the progress of the whole transfer.
    function getPercent() as Number {
        var groupPercent = Numbers.getPercent(
            _committedByteCount + getPartialByteCount(),
            header.byteCount
        );
        return (
            header.startPercent + ((header.endPercent - header.startPercent) * groupPercent) / 100
        );
    }

    function hasSteps() as Boolean {
        return _commit != null || _renumbering != null || isChecking();
    }

    function runStep() as Void {
        var renumbering = _renumbering;
        if (renumbering != null) {
            runRenumberingStep(renumbering);
        } else {
            runPartStep();
        }
    }

    function handleChunk(chunk as Fields) as Void {
        if (isSaved || chunk["seq"] != _lastSeq + 1) {
            sendAck();
            return;
        }
        var part = header.parts[_missingIndexes[0]];
        var text = chunk["data"] as String;
        var byteCount = Encoding.encodeUtf8(text).size();
        var isForPart =
            header.bookId.equals(chunk["bookId"]) &&
            (part.chapter["id"] as String).equals(chunk["chapterId"]);
        if (!isForPart || getPartialByteCount() + byteCount > part.byteCount) {
            errorCode = "invalidMessage";
            return;
        }
        if (!_partial.isPayloadOf(part.hash)) {
            _partial.startPayload(part.hash, part.byteCount);
        }

        _partial.appendText(text, byteCount);
        _lastSeq++;
        if (_partial.byteCount < part.byteCount) {
            sendAck();
        } else {
            _commit = new PartCommit(header, part, _partial.payloadId);
        }
    }

    private function runPartStep() as Void {
        var commit = _commit;
        var status = commit != null ? commit.runStep() : startCheck();
        if (status == :running) {
            return;
        }
        _commit = null;
        if (status == :storageFull) {
            errorCode = "storageFull";
        } else if (isChecking()) {
            finishCheck(status == :committed);
        } else {
            finishReceivedPart(status == :committed);
        }
    }

    private function isChecking() as Boolean {
        return _checkedPartCount < header.parts.size();
    }

    // A stored part is committed again, which gives it the header's revision and chapter title.
    private function startCheck() as Symbol {
        var part = header.parts[_checkedPartCount];
        var payloadId = isPartialComplete(part)
            ? _partial.payloadId
            : (new Book(header.bookId)).findPayloadId([part.startOffset, part.endOffset]);
        if (payloadId == null) {
            return :missing;
        }
        _commit = new PartCommit(header, part, payloadId);
        return :running;
    }

    private function finishCheck(isStored as Boolean) as Void {
        var part = header.parts[_checkedPartCount];
        if (isPartialComplete(part)) {
            _partial.releasePayload();
        }
        if (isStored) {
            _committedByteCount += part.byteCount;
        } else {
            _missingIndexes.add(_checkedPartCount);
        }
        _checkedPartCount++;
        if (!isChecking()) {
            answerHeader();
        }
    }

    private function answerHeader() as Void {
        if (header.byteCount - _committedByteCount > Quota.getFreeBytes()) {
            errorCode = "storageFull";
            return;
        }
        Library.prepareStorage();
        _outbox.sendMessage({
            "type" => "resumeState",
            "requestId" => header.requestId,
            "missingPartIndexes" => _missingIndexes,
            "partialByteCount" => getPartialByteCount(),
        });
        startRenumberingIfComplete();
    }

    private function finishReceivedPart(isCommitted as Boolean) as Void {
        _partial.releasePayload();
        if (!isCommitted) {
            errorCode = "hashMismatch";
            return;
        }
        _committedByteCount += header.parts[_missingIndexes[0]].byteCount;
        _missingIndexes = _missingIndexes.slice(1, null);
        sendAck();
        startRenumberingIfComplete();
    }

    // True when a restart or full storage interrupted the commit of `part`.
    private function isPartialComplete(part as PartHeader) as Boolean {
        return _partial.isPayloadOf(part.hash) && _partial.byteCount >= part.byteCount;
    }

    private function getPartialByteCount() as Number {
        var isResumable =
            _missingIndexes.size() > 0 &&
            _partial.isPayloadOf(header.parts[_missingIndexes[0]].hash);
        return isResumable ? _partial.byteCount : 0;
    }

    private function sendAck() as Void {
        _outbox.sendMessage({
            "type" => "ack",
            "requestId" => header.requestId,
            "seq" => _lastSeq,
        });
    }

    private function startRenumberingIfComplete() as Void {
        if (_missingIndexes.size() == 0) {
            _renumbering = new ChapterRenumbering(header);
        }
    }

    private function runRenumberingStep(renumbering as ChapterRenumbering) as Void {
        var status = renumbering.runStep();
        if (status == :running) {
            return;
        }
        _renumbering = null;
        if (status == :storageFull) {
            errorCode = "storageFull";
        } else {
            sendSaved();
        }
    }

    private function sendSaved() as Void {
        isSaved = true;
        // The phone omits the text that it believes is stored, so it needs the state first.
        _outbox.sendBookState(header.bookId);
        _outbox.sendMessage({
            "type" => "saved",
            "transferId" => header.transferId,
            "bookId" => header.bookId,
            "hash" => header.listingHash,
            "stateVersion" => Library.getStateVersion(),
        });
    }
}
