import Toybox.Application;
import Toybox.Lang;
import Toybox.WatchUi;

class ReaderApp extends Application.AppBase {
    var receiver as Receiver;

    function initialize() {
        AppBase.initialize();
        receiver = new Receiver();
    }

    function onStart(state as Dictionary?) as Void {
        receiver.startReceiver();
    }

    function getInitialView() as [WatchUi.Views] or [WatchUi.Views, WatchUi.InputDelegates] {
        var view = new BookshelfView();
        return [view, new InputForwarder(view.method(:onInput))];
    }
}

function getReceiver() as Receiver {
    return (Application.getApp() as ReaderApp).receiver;
}
