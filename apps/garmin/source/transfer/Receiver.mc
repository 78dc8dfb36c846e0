import Toybox.Communications;
import Toybox.Lang;
import Toybox.Timer;
import Toybox.WatchUi;

// The watch's side of the transfer protocol. The watchdog terminates an app that runs too many
// instructions in one callback, so long work proceeds in steps on a timer.
class Receiver {
    private const STEP_INTERVAL_MS = 50;
    // Longer than the phone's timeout for its largest message.
    private const INACTIVITY_TIMEOUT_MS = 60000;

    // Null while no transfer is in progress.
    var request as GroupRequest? = null;
    var outbox as Outbox = new Outbox();

    // Runs the next step, or else the inactivity timeout. An app has only three timers.
    private var _timer as Timer.Timer = new Timer.Timer();
    private var _isStepScheduled as Boolean = false;
    // The phone has one message in flight, so a newer message makes a waiting one stale.
    private var _waitingMessage as Fields? = null;

    function startReceiver() as Void {
        // Registration delivers the whole mailbox. With a step scheduled, only its last message counts.
        scheduleStep();
        Communications.registerForPhoneAppMessages(method(:onPhoneMessage));
    }

    // Removes the text before `endOffset`, and the book if that is all of its text.
    function removeText(bookId as String, endOffset as Number) as Void {
        // The request may already have counted that text as stored.
        request = null;
        Quota.releaseReserve();
        Cleanup.addTask(bookId, endOffset);
        var book = new Book(bookId);
        book.removeRangesBefore(endOffset);
        outbox.discardBookState(bookId);
        scheduleStep();
    }

    function onPhoneMessage(message as Communications.PhoneAppMessage) as Void {
        var data = message.data;
        _waitingMessage = (data instanceof Lang.Dictionary ? data : {}) as Fields;
        if (!_isStepScheduled) {
            onStep();
        }
    }

    function onInactivity() as Void {
        request = null;
        WatchUi.requestUpdate();
    }

    function onStep() as Void {
        _isStepScheduled = false;
        var isStorageFull = false;
        try {
            runStep();
        } catch (exception instanceof Lang.StorageFullException) {
            isStorageFull = true;
        }

        var currentRequest = request;
        if (currentRequest != null) {
            var errorCode = isStorageFull ? "storageFull" : currentRequest.errorCode;
            if (errorCode != null) {
                failRequest(currentRequest.header.requestId, errorCode);
            }
        }
        if (hasRequestSteps() || _waitingMessage != null || Cleanup.hasTasks()) {
            scheduleStep();
        } else {
            _timer.stop();
            _timer.start(method(:onInactivity), INACTIVITY_TIMEOUT_MS, false);
            WatchUi.requestUpdate();
        }
    }

    private function failRequest(requestId as String, errorCode as String) as Void {
        request = null;
        outbox.sendError(requestId, errorCode);
        if (errorCode.equals("storageFull")) {
            WatchUi.showToast(Rez.Strings.StorageFull, null);
        }
    }

    private function hasRequestSteps() as Boolean {
        return request != null && request.hasSteps();
    }

    private function scheduleStep() as Void {
        if (!_isStepScheduled) {
            _isStepScheduled = true;
            _timer.stop();
            _timer.start(method(:onStep), STEP_INTERVAL_MS, false);
        }
    }

    private function runStep() as Void {
        var message = _waitingMessage;
        if (IndexJournal.hasUnfinishedChange()) {
            IndexJournal.finishChange();
        } else if (hasRequestSteps()) {
            (request as GroupRequest).runStep();
        } else if (Cleanup.hasTasks()) {
            Cleanup.runStep();
            if (!Cleanup.hasTasks()) {
                sendLibraryState();
            }
        } else if (message != null) {
            _waitingMessage = null;
            handleMessage(message);
        }
    }

    private function handleMessage(message as Fields) as Void {
        var type = message["type"];
        var requestId = Validation.isId(message["requestId"])
            ? message["requestId"] as String
            : null;
        if ("hello".equals(type) && Validation.isCount(message["protocolVersion"])) {
            sendLibraryState();
        } else if ("book".equals(type) && requestId != null && Validation.isHeader(message)) {
            handleHeader(message);
        } else if ("chunk".equals(type) && requestId != null && Validation.isChunk(message)) {
            handleChunk(requestId, message);
        } else if ("cancel".equals(type) && Validation.isId(message["transferId"])) {
            handleCancel(message["transferId"] as String);
        } else {
            outbox.sendError(requestId, "invalidMessage");
        }
    }

    private function sendLibraryState() as Void {
        outbox.sendMessage(StateMessages.createWatchInfo());
        outbox.sendBookStates(Library.getBookIds());
    }

    private function handleHeader(message as Fields) as Void {
        var header = new GroupHeader(message);
        if (!header.listingHash.equals(message["hash"])) {
            outbox.sendError(header.requestId, "hashMismatch");
            return;
        }
        outbox.prioritizeBookState(header.bookId);
        request = new GroupRequest(header, outbox);
        var settings = new Settings();
        settings.applyPushedPrefs(message["readingPrefs"] as Dictionary);
    }

    private function handleChunk(requestId as String, chunk as Fields) as Void {
        var currentRequest = request;
        if (currentRequest != null && currentRequest.header.requestId.equals(requestId)) {
            currentRequest.handleChunk(chunk);
        } else {
            outbox.sendError(requestId, "unknownRequest");
        }
    }

    private function handleCancel(transferId as String) as Void {
        if (request != null && request.header.transferId.equals(transferId)) {
            request = null;
        }
    }
}
