import Toybox.Lang;
import Toybox.WatchUi;

class Input {
    // :next, :previous, :select, :menu, :back, :tap or :hold.
    var kind as Symbol;
    // The position of a :tap or :hold.
    var xPercent as Number = 0;
    var yPercent as Number = 0;

    function initialize(inputKind as Symbol) {
        kind = inputKind;
    }
}

typedef InputCallback as (Method(input as Input) as Void);

// Reduces buttons and gestures to one callback. It does not implement `onSelect`, which would
// consume a tap without its position.
class InputForwarder extends WatchUi.BehaviorDelegate {
    private var _callback as InputCallback;

    function initialize(callback as InputCallback) {
        BehaviorDelegate.initialize();
        _callback = callback;
    }

    function onNextPage() as Boolean {
        return forwardInput(new Input(:next));
    }

    function onPreviousPage() as Boolean {
        return forwardInput(new Input(:previous));
    }

    function onMenu() as Boolean {
        return forwardInput(new Input(:menu));
    }

    function onBack() as Boolean {
        return forwardInput(new Input(:back));
    }

    function onKey(event as WatchUi.KeyEvent) as Boolean {
        return event.getKey() == WatchUi.KEY_ENTER && forwardInput(new Input(:select));
    }

    // Receives the swipes that this model does not map to a behavior.
    function onSwipe(event as WatchUi.SwipeEvent) as Boolean {
        var direction = event.getDirection();
        if (direction == WatchUi.SWIPE_RIGHT) {
            return onBack();
        }
        return direction == WatchUi.SWIPE_DOWN ? onPreviousPage() : onNextPage();
    }

    function onTap(event as WatchUi.ClickEvent) as Boolean {
        return forwardTouch(:tap, event);
    }

    function onHold(event as WatchUi.ClickEvent) as Boolean {
        return forwardTouch(:hold, event);
    }

    private function forwardTouch(kind as Symbol, event as WatchUi.ClickEvent) as Boolean {
        var coordinates = event.getCoordinates();
        var input = new Input(kind);
        input.xPercent = Numbers.getPercent(coordinates[0], Display.WIDTH);
        input.yPercent = Numbers.getPercent(coordinates[1], Display.HEIGHT);
        return forwardInput(input);
    }

    private function forwardInput(input as Input) as Boolean {
        _callback.invoke(input);
        WatchUi.requestUpdate();
        return true;
    }
}
