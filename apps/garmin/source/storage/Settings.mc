import Toybox.Lang;

// The reading options that the watch applies itself. Font size and line spacing are part of the
// pages that the phone sends.
class Settings {
    // An index into Themes.NAMES.
    var themeIndex as Number = 0;
    var brightnessPercent as Number = 100;
    var isAutoPageOn as Boolean = false;
    var autoPageSeconds as Number = 10;
    private var _pushedSignature as String = "";

    function initialize() {
        var record = Store.readValue("settings");
        if (record instanceof Lang.Dictionary) {
            themeIndex = record["themeIndex"] as Number;
            brightnessPercent = record["brightnessPercent"] as Number;
            isAutoPageOn = record["isAutoPageOn"] as Boolean;
            autoPageSeconds = record["autoPageSeconds"] as Number;
            _pushedSignature = record["pushedSignature"] as String;
        }
    }

    // Unchanged `readingPrefs` are ignored, so that a send keeps the wearer's own settings.
    function applyPushedPrefs(readingPrefs as Dictionary) as Void {
        var theme = readingPrefs["theme"] as String;
        var percent = ((readingPrefs["brightness"] as Float) * 100 + 0.5).toNumber();
        var mode = readingPrefs["autoPageMode"] as String;
        var seconds = readingPrefs["autoPageSeconds"] as Number;
        var signature = theme + percent + mode + seconds;
        if (signature.equals(_pushedSignature)) {
            return;
        }
        _pushedSignature = signature;
        themeIndex = Themes.NAMES.indexOf(theme);
        brightnessPercent = percent;
        isAutoPageOn = !mode.equals("off");
        autoPageSeconds = seconds;
        trySaveSettings();
    }

    // Returns false when the storage is full.
    function trySaveSettings() as Boolean {
        return Store.tryWriteValue("settings", {
            "themeIndex" => themeIndex,
            "brightnessPercent" => brightnessPercent,
            "isAutoPageOn" => isAutoPageOn,
            "autoPageSeconds" => autoPageSeconds,
            "pushedSignature" => _pushedSignature,
        });
    }
}
