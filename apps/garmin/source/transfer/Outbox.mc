import Toybox.Communications;
import Toybox.Lang;
import Toybox.System;

// Transmits one message at a time, because the system's queue holds only about three.
class Outbox extends Communications.ConnectionListener {
    private const MAX_ATTEMPT_COUNT = 3;
    // A transmission without a callback after this time counts as lost.
    private const TRANSMIT_TIMEOUT_MS = 8000;

    private var _messages as Array<Dictionary> = [] as Array<Dictionary>;
    // `bookState` messages are built on demand and yield to the answers that the phone waits for.
    private var _unreportedBookIds as Array<String> = [] as Array<String>;
    private var _currentMessage as Dictionary? = null;
    private var _attemptCount as Number = 0;
    private var _transmitTime as Number = 0;

    function initialize() {
        ConnectionListener.initialize();
    }

    function sendMessage(message as Dictionary) as Void {
        discardIfTimedOut();
        _messages.add(message);
        transmitIfIdle();
    }

    function sendError(requestId as String?, code as String) as Void {
        var message = ({ "type" => "error", "code" => code }) as Dictionary;
        if (requestId != null) {
            message["requestId"] = requestId;
        }
        sendMessage(message);
    }

    function sendBookStates(bookIds as Array<String>) as Void {
        discardIfTimedOut();
        for (var index = 0; index < bookIds.size(); index++) {
            _unreportedBookIds.remove(bookIds[index]);
        }
        _unreportedBookIds.addAll(bookIds);
        transmitIfIdle();
    }

    function sendBookState(bookId as String) as Void {
        sendMessage(StateMessages.createBookState(new Book(bookId)));
    }

    // An early state lets the phone add the removed text to the delivery in progress.
    function prioritizeBookState(bookId as String) as Void {
        if (_unreportedBookIds.remove(bookId)) {
            sendBookState(bookId);
        }
    }

    function discardBookState(bookId as String) as Void {
        _unreportedBookIds.remove(bookId);
    }

    function onComplete() as Void {
        transmitNextMessage();
    }

    function onError() as Void {
        var message = _currentMessage;
        if (message != null && _attemptCount < MAX_ATTEMPT_COUNT) {
            transmitMessage(message);
        } else {
            discardMessages();
        }
    }

    // No `saved` may follow a lost `bookState`. The phone repeats each request that stays unanswered.
    private function discardMessages() as Void {
        _currentMessage = null;
        _messages = [] as Array<Dictionary>;
        _unreportedBookIds = [] as Array<String>;
    }

    private function discardIfTimedOut() as Void {
        if (_currentMessage != null && System.getTimer() - _transmitTime > TRANSMIT_TIMEOUT_MS) {
            discardMessages();
        }
    }

    private function transmitIfIdle() as Void {
        if (_currentMessage == null) {
            transmitNextMessage();
        }
    }

    private function transmitNextMessage() as Void {
        _currentMessage = null;
        _attemptCount = 0;
        if (_messages.size() > 0) {
            var message = _messages[0];
            _messages = _messages.slice(1, null);
            transmitMessage(message);
        } else if (_unreportedBookIds.size() > 0) {
            var book = new Book(_unreportedBookIds[0]);
            _unreportedBookIds = _unreportedBookIds.slice(1, null);
            transmitMessage(StateMessages.createBookState(book));
        }
    }

    private function transmitMessage(message as Dictionary) as Void {
        _currentMessage = message;
        _attemptCount++;
        _transmitTime = System.getTimer();
        Communications.transmit(message as Communications.TransmitType, null, self);
    }
}
