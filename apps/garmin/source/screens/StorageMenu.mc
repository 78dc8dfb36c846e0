import Toybox.Lang;
import Toybox.WatchUi;

// Removes the read chapters of a book, or the whole book.
class StorageMenu {
    private var _book as Book;
    private var _readChaptersEnd as Number?;
    private var _parentDepth as Number;

    function initialize(bookId as String) {
        _book = new Book(bookId);
        _readChaptersEnd = _book.findReadChaptersEnd();
        _parentDepth = Navigation.depth;
    }

    function openMenu() as Void {
        Navigation.pushList(new RowList(_book.title, method(:loadRow), method(:selectItem), 0));
    }

    function loadRow(index as Number) as Row {
        var isDeletion = index == getRowCount() - 1;
        var row = new Row(
            index,
            Labels.loadText(isDeletion ? Rez.Strings.DeleteBook : Rez.Strings.RemoveRead)
        );
        if (isDeletion) {
            row.focusColor = Themes.selectColor(Themes.DESTRUCTIVE_COLOR);
        }
        return row.linkByIndex(getRowCount());
    }

    function selectItem(index as Number) as Void {
        var view =
            index == getRowCount() - 1
                ? new ConfirmationView(
                      Rez.Strings.DeleteBookQuestion,
                      _book.title,
                      method(:deleteBook)
                  )
                : new ConfirmationView(
                      Rez.Strings.RemoveReadQuestion,
                      _book.title,
                      method(:removeReadChapters)
                  );
        Navigation.pushView(view, view.method(:onInput));
    }

    function deleteBook() as Void {
        // The views below read the book when they reappear, so they close first.
        Navigation.popToDepth(Navigation.BOOKSHELF_DEPTH);
        removeText(Numbers.MAX_VALUE);
    }

    function removeReadChapters() as Void {
        Navigation.popToDepth(_parentDepth);
        removeText(_readChaptersEnd as Number);
    }

    private function removeText(endOffset as Number) as Void {
        try {
            getReaderApp().receiver.removeText(_book.id, endOffset);
        } catch (exception instanceof Lang.StorageFullException) {
            WatchUi.showToast(Rez.Strings.StorageFull, null);
        }
    }

    private function getRowCount() as Number {
        return _readChaptersEnd != null ? 2 : 1;
    }
}
