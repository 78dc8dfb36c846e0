import Toybox.Lang;
import Toybox.WatchUi;

// The values of the options :theme, :brightness and :interval.
module SettingOptions {
    function formatValue(option as Symbol, settings as Settings) as String {
        if (option == :theme) {
            var nameIds =
                [Rez.Strings.Dark, Rez.Strings.Sepia, Rez.Strings.Light] as Array<ResourceId>;
            return Labels.loadText(nameIds[settings.themeIndex]);
        }
        if (option == :brightness) {
            return Labels.formatPercent(settings.brightnessPercent);
        }
        return Labels.formatText(Rez.Strings.Seconds, [settings.autoPageSeconds]);
    }

    // `direction` is 1 or -1.
    function stepValue(option as Symbol, settings as Settings, direction as Number) as Void {
        if (option == :theme) {
            var themeCount = Themes.NAMES.size();
            settings.themeIndex = (settings.themeIndex + direction + themeCount) % themeCount;
        } else if (option == :brightness) {
            // A 64-color display has three levels between the background and the text color.
            var percent = settings.brightnessPercent + direction * (Display.IS_AMOLED ? 10 : 30);
            settings.brightnessPercent = Numbers.clampValue(
                percent,
                Display.IS_AMOLED ? 20 : 40,
                100
            );
        } else {
            settings.autoPageSeconds = Numbers.clampValue(
                settings.autoPageSeconds + direction,
                3,
                60
            );
        }
        saveSettings(settings);
    }

    function saveSettings(settings as Settings) as Void {
        if (!settings.trySaveSettings()) {
            WatchUi.showToast(Rez.Strings.StorageFull, null);
        }
    }
}
