import Toybox.Lang;
import Toybox.System;
import Toybox.WatchUi;

module Labels {
    function loadText(resourceId as ResourceId) as String {
        return WatchUi.loadResource(resourceId) as String;
    }

    function formatText(resourceId as ResourceId, parameters as Array) as String {
        return Lang.format(loadText(resourceId), parameters);
    }

    function formatPercent(percent as Number) as String {
        return percent.toString() + "%";
    }

    function formatClock() as String {
        var time = System.getClockTime();
        var hour = System.getDeviceSettings().is24Hour ? time.hour : ((time.hour + 11) % 12) + 1;
        return hour.toString() + ":" + time.min.format("%02d");
    }
}
