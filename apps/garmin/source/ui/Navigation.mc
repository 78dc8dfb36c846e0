import Toybox.Lang;
import Toybox.WatchUi;

// WatchUi does not expose the depth of its view stack, so every push and pop goes through here.
module Navigation {
    const BOOKSHELF_DEPTH = 0;
    const PAGE_DEPTH = 1;

    var depth as Number = BOOKSHELF_DEPTH;

    function pushView(view as WatchUi.View, callback as InputCallback) as Void {
        depth++;
        WatchUi.pushView(view, new InputForwarder(callback), WatchUi.SLIDE_LEFT);
    }

    function pushList(list as RowList) as Void {
        pushView(new ListView(list), list.method(:onInput));
    }

    // On the bookshelf, this exits the app.
    function popView() as Void {
        popToDepth(depth - 1);
    }

    function popToDepth(targetDepth as Number) as Void {
        while (depth > targetDepth) {
            depth--;
            WatchUi.popView(depth == targetDepth ? WatchUi.SLIDE_RIGHT : WatchUi.SLIDE_IMMEDIATE);
        }
    }
}
