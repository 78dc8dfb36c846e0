import Toybox.Graphics;
import Toybox.Lang;
import Toybox.WatchUi;

// The first screen: the progress of a transfer, or else the books, or else the empty state.
class BookshelfView extends WatchUi.View {
    private var _bookIds as Array<String> = [] as Array<String>;
    private var _list as RowList? = null;
    private var _loadedStateVersion as Number = -1;
    private var _dismissedTransferId as String = "";

    function initialize() {
        View.initialize();
    }

    function onUpdate(dc as Graphics.Dc) as Void {
        var request = getVisibleRequest();
        if (request != null) {
            TransferDrawing.drawTransfer(dc, request);
            return;
        }
        var list = getList();
        if (list != null) {
            list.drawList(dc);
        } else {
            drawEmptyState(dc);
        }
    }

    function onInput(input as Input) as Void {
        var request = getVisibleRequest();
        var list = getList();
        if (request != null) {
            _dismissedTransferId = request.header.transferId;
        } else if (input.kind == :back) {
            Navigation.popView();
        } else if (list != null) {
            list.onInput(input);
            if (input.kind == :menu || input.kind == :hold) {
                var menu = new StorageMenu(_bookIds[list.focusedKey]);
                menu.openMenu();
            }
        }
    }

    function loadRow(index as Number) as Row {
        var book = new Book(_bookIds[index]);
        var row = new Row(index, book.title);
        row.caption = Labels.loadText(getCaptionId(book));
        row.progressPercent = Numbers.getPercent(book.readingOffset, book.charCount);
        row.focusColor = Themes.getCoverColor(book.id);
        return row.linkByIndex(_bookIds.size());
    }

    function openBook(index as Number) as Void {
        var view = new PageView(new ReadingSession(_bookIds[index]));
        Navigation.pushView(view, view.method(:onInput));
    }

    private function getCaptionId(book as Book) as ResourceId {
        if (book.positionUpdatedAt == 0) {
            return Rez.Strings.StartReading;
        }
        return book.readingOffset < book.charCount
            ? Rez.Strings.ContinueReading
            : Rez.Strings.Finished;
    }

    private function getVisibleRequest() as GroupRequest? {
        var request = getReaderApp().receiver.request;
        return request != null && !_dismissedTransferId.equals(request.header.transferId)
            ? request
            : null;
    }

    private function getList() as RowList? {
        var stateVersion = Library.getStateVersion();
        if (stateVersion != _loadedStateVersion) {
            _loadedStateVersion = stateVersion;
            _bookIds = Library.getBookIds();
            _list = _bookIds.size() > 0 ? createList() : null;
        }
        return _list;
    }

    private function createList() as RowList {
        var title = Labels.loadText(Rez.Strings.Books);
        var list = new RowList(title, method(:loadRow), method(:openBook), 0);
        list.loadRows();
        return list;
    }

    private function drawEmptyState(dc as Graphics.Dc) as Void {
        var theme = Themes.getMenuTheme();
        Drawing.clearScreen(dc, theme);
        Drawing.drawNotice(
            dc,
            theme,
            Icons.BOOK,
            Rez.Strings.NoBooks,
            Labels.loadText(Rez.Strings.NoBooksHint)
        );
    }
}
