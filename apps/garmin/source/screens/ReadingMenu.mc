import Toybox.Lang;

// The menu of an open book.
class ReadingMenu {
    private var _session as ReadingSession;
    private var _autoPager as AutoPager;
    private var _items as Array<Symbol> = [
        :contents,
        :jump,
        :bookmark,
        :autoPage,
        :autoPageOff,
        :interval,
        :theme,
        :brightness,
        :storage,
    ];

    function initialize(session as ReadingSession, autoPager as AutoPager) {
        _session = session;
        _autoPager = autoPager;
        var jumpList = new JumpList(session);
        if (!jumpList.isNeeded()) {
            _items.remove(:jump);
        }
        if (!autoPager.isPaused) {
            _items.remove(:autoPageOff);
        }
        if (session.page == null) {
            _items.remove(:bookmark);
        }
    }

    function openMenu() as Void {
        // Pausing and resuming then take one press each.
        var initialIndex = _autoPager.isPaused ? _items.indexOf(:autoPage) : 0;
        Navigation.pushList(
            new RowList(_session.book.title, method(:loadRow), method(:selectItem), initialIndex)
        );
    }

    function loadRow(index as Number) as Row {
        var item = _items[index];
        var row = new Row(index, Labels.loadText(getTitleId(item)));
        if (item == :interval || item == :theme || item == :brightness) {
            row.value = SettingOptions.formatValue(item, new Settings());
        }
        return row.linkByIndex(_items.size());
    }

    function selectItem(index as Number) as Void {
        var item = _items[index];
        if (item == :contents) {
            var contents = new ContentsList(_session);
            contents.openList(_session.book.readingOffset);
        } else if (item == :jump) {
            var jumpList = new JumpList(_session);
            jumpList.openList();
        } else if (item == :bookmark) {
            Navigation.popView();
            _session.toggleBookmark();
        } else if (item == :autoPage || item == :autoPageOff) {
            setAutoPage(item == :autoPage);
        } else if (item == :storage) {
            var menu = new StorageMenu(_session.book.id);
            menu.openMenu();
        } else {
            var view = new SettingView(item, getTitleId(item));
            Navigation.pushView(view, view.method(:onInput));
        }
    }

    private function setAutoPage(isOn as Boolean) as Void {
        var settings = new Settings();
        settings.isAutoPageOn = isOn;
        SettingOptions.saveSettings(settings);
        _autoPager.isPaused = false;
        Navigation.popView();
    }

    private function getTitleId(item as Symbol) as ResourceId {
        var page = _session.page;
        var hasBookmark = page != null && _session.bookmarks.hasBookmark(page);
        var titleIds = {
            :contents => Rez.Strings.Contents,
            :jump => Rez.Strings.GoTo,
            :bookmark => hasBookmark ? Rez.Strings.RemoveBookmark : Rez.Strings.AddBookmark,
            :autoPage => _autoPager.isPaused
                ? Rez.Strings.ResumeAutoPage
                : Rez.Strings.StartAutoPage,
            :autoPageOff => Rez.Strings.StopAutoPage,
            :interval => Rez.Strings.PageInterval,
            :theme => Rez.Strings.Theme,
            :brightness => Rez.Strings.Brightness,
            :storage => Rez.Strings.FreeUpSpace,
        };
        return titleIds[item] as ResourceId;
    }
}
