import Toybox.Attention;
import Toybox.Lang;
import Toybox.System;
import Toybox.Timer;
import Toybox.WatchUi;

// Turns the page after each countdown.
class AutoPager {
    private const TICK_MS = 250;

    // Set by any input on the page, and cleared in the menu.
    var isPaused as Boolean = false;

    private var _session as ReadingSession;
    // A stopped timer is released, because its callback refers to this object.
    private var _timer as Timer.Timer? = null;
    private var _durationMs as Number = 0;
    private var _elapsedMs as Number = 0;

    function initialize(session as ReadingSession) {
        _session = session;
    }

    function isRunning() as Boolean {
        return _timer != null;
    }

    function getRemainingPercent() as Number {
        return 100 - Numbers.getPercent(_elapsedMs, _durationMs);
    }

    function startCountdown(settings as Settings) as Void {
        stopCountdown();
        if (!settings.isAutoPageOn || isPaused || _session.page == null) {
            return;
        }
        _durationMs = settings.autoPageSeconds * 1000;
        _elapsedMs = 0;
        var timer = new Timer.Timer();
        timer.start(method(:onTick), TICK_MS, true);
        _timer = timer;
    }

    function stopCountdown() as Void {
        if (_timer != null) {
            _timer.stop();
            _timer = null;
        }
    }

    function pauseCountdown() as Void {
        isPaused = isPaused || isRunning();
        stopCountdown();
    }

    function onTick() as Void {
        _elapsedMs += TICK_MS;
        if (isDisplayOff() || getReaderApp().isBehindOtherApp) {
            pauseCountdown();
        } else if (_elapsedMs >= _durationMs) {
            _elapsedMs = 0;
            _session.goToNextPage();
            wakeDisplay();
        }
        if (_session.page == null) {
            pauseCountdown();
        }
        WatchUi.requestUpdate();
    }

    private function isDisplayOff() as Boolean {
        return (
            Display.IS_AMOLED &&
            System has :getDisplayMode &&
            System.getDisplayMode() == System.DISPLAY_MODE_OFF
        );
    }

    private function wakeDisplay() as Void {
        if (!Display.IS_AMOLED) {
            return;
        }
        try {
            Attention.backlight(true);
        } catch (exception instanceof Attention.BacklightOnTooLongException) {
            // Burn-in protection dims the display. It stays readable when Always On is enabled.
        }
    }
}
