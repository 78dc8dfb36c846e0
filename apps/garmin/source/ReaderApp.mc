import Toybox.Application;
import Toybox.Lang;
import Toybox.System;
import Toybox.Timer;
import Toybox.WatchUi;

class ReaderApp extends Application.AppBase {
    var receiver as Receiver;
    // On a watch with a task switcher, the reader keeps running behind another app.
    var isBehindOtherApp as Boolean = false;
    private var _clockTimer as Timer.Timer = new Timer.Timer();

    function initialize() {
        AppBase.initialize();
        receiver = new Receiver();
    }

    function onStart(state as Dictionary?) as Void {
        receiver.startReceiver();
        scheduleClockUpdate();
    }

    function onActive(state as Dictionary?) as Void {
        isBehindOtherApp = false;
    }

    function onInactive(state as Dictionary?) as Void {
        isBehindOtherApp = true;
    }

    function getInitialView() as [WatchUi.Views] or [WatchUi.Views, WatchUi.InputDelegates] {
        var view = new BookshelfView();
        return [view, new InputForwarder(view.method(:onInput))];
    }

    function onMinuteChange() as Void {
        scheduleClockUpdate();
        WatchUi.requestUpdate();
    }

    // The system redraws a watch face every minute, but an app only on request.
    private function scheduleClockUpdate() as Void {
        _clockTimer.start(method(:onMinuteChange), (60 - System.getClockTime().sec) * 1000, false);
    }
}

function getReaderApp() as ReaderApp {
    return Application.getApp() as ReaderApp;
}
