import Toybox.Lang;

// The one payload that is being received. It survives a restart, so that a transfer can resume.
class PartialPayload {
    // 0 when there is no partial payload.
    var payloadId as Number = 0;
    // The announced hash of the complete payload.
    var hash as String = "";
    var byteCount as Number = 0;
    private var _codePointCount as Number = 0;

    function initialize() {
        var record = Store.readValue("partialPayload");
        if (record instanceof Lang.Dictionary) {
            payloadId = record["payloadId"] as Number;
            hash = record["hash"] as String;
            byteCount = record["byteCount"] as Number;
            _codePointCount = record["codePointCount"] as Number;
        }
    }

    // Replaces the partial payload with an empty one.
    function startPayload(newHash as String, totalByteCount as Number) as Void {
        releasePayload();
        hash = newHash;
        payloadId = Payloads.allocatePayloadId();
        // This record exists before and after the payload, so an interruption cannot orphan it.
        saveRecord();
        Payloads.writeRecord(payloadId, totalByteCount, 0);
    }

    // False without stored text, because `startPayload` may have been interrupted.
    function isPayloadOf(partHash as String) as Boolean {
        return byteCount > 0 && hash.equals(partHash);
    }

    function appendText(text as String, textByteCount as Number) as Void {
        var blockIndex = _codePointCount / Payloads.BLOCK_LENGTH;
        // After an interrupted append, the last block is longer than the record states.
        var lastBlock = Payloads.readBlock(payloadId, blockIndex);
        var pendingText =
            Texts.getPrefix(lastBlock, _codePointCount % Payloads.BLOCK_LENGTH) + text;
        while (pendingText.length() > 0) {
            var block = Texts.getPrefix(pendingText, Payloads.BLOCK_LENGTH);
            Payloads.writeBlock(payloadId, blockIndex, block);
            pendingText = Texts.dropPrefix(pendingText, Payloads.BLOCK_LENGTH);
            blockIndex++;
        }
        _codePointCount += text.length();
        byteCount += textByteCount;
        saveRecord();
    }

    // The text is deleted unless an index entry refers to it.
    function releasePayload() as Void {
        if (Payloads.getReferenceCount(payloadId) == 0) {
            Payloads.deletePayload(payloadId);
        }
        Store.deleteValue("partialPayload");
        payloadId = 0;
        byteCount = 0;
        _codePointCount = 0;
    }

    private function saveRecord() as Void {
        Store.writeValue("partialPayload", {
            "payloadId" => payloadId,
            "hash" => hash,
            "byteCount" => byteCount,
            "codePointCount" => _codePointCount,
        });
    }
}
