import Toybox.Graphics;
import Toybox.Lang;
import Toybox.WatchUi;

class PageView extends WatchUi.View {
    // A tap within this distance of the top or bottom edge opens the menu.
    private const MENU_ZONE_PERCENT = 18;
    // A tap within this distance of the left edge turns back.
    private const PREVIOUS_ZONE_PERCENT = 35;

    private var _session as ReadingSession;
    private var _autoPager as AutoPager;
    private var _settings as Settings = new Settings();

    function initialize(session as ReadingSession) {
        View.initialize();
        _session = session;
        _autoPager = new AutoPager(session);
    }

    function onShow() as Void {
        _settings = new Settings();
        // After a deletion, this view appears for a moment on the way to the bookshelf.
        if (Library.hasBook(_session.book.id)) {
            _session.restorePosition();
            _autoPager.startCountdown(_settings);
        }
    }

    function onHide() as Void {
        _autoPager.stopCountdown();
    }

    function onUpdate(dc as Graphics.Dc) as Void {
        PageDrawing.drawSession(dc, _session, _autoPager, _settings);
    }

    function onInput(input as Input) as Void {
        _autoPager.pauseCountdown();
        var kind = input.kind == :tap ? getTapAction(input) : input.kind;
        if (kind == :next) {
            _session.goToNextPage();
        } else if (kind == :previous) {
            _session.goToPreviousPage();
        } else if (kind == :hold) {
            _session.toggleBookmark();
        } else if (kind == :back) {
            getReaderApp().receiver.outbox.sendBookStates([_session.book.id]);
            Navigation.popView();
        } else {
            var menu = new ReadingMenu(_session, _autoPager);
            menu.openMenu();
        }
    }

    private function getTapAction(input as Input) as Symbol {
        if (input.yPercent < MENU_ZONE_PERCENT || input.yPercent >= 100 - MENU_ZONE_PERCENT) {
            return :menu;
        }
        return input.xPercent < PREVIOUS_ZONE_PERCENT ? :previous : :next;
    }
}
