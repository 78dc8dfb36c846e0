import Toybox.Graphics;
import Toybox.WatchUi;

class ListView extends WatchUi.View {
    private var _list as RowList;

    function initialize(list as RowList) {
        View.initialize();
        _list = list;
    }

    function onShow() as Void {
        _list.loadRows();
    }

    function onUpdate(dc as Graphics.Dc) as Void {
        _list.drawList(dc);
    }
}
