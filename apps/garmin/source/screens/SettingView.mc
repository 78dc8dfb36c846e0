import Toybox.Graphics;
import Toybox.Lang;
import Toybox.WatchUi;

// A stepper for one option, with a sample of book text in the current theme and brightness.
class SettingView extends WatchUi.View {
    private const STEPPER_Y_PERCENT = 63;
    // The distance of each button's center from its edge of the screen.
    private const BUTTON_INSET_PERCENT = 22;

    private var _option as Symbol;
    private var _title as String;
    private var _settings as Settings = new Settings();

    function initialize(option as Symbol, titleId as ResourceId) {
        View.initialize();
        _option = option;
        _title = Labels.loadText(titleId);
    }

    function onInput(input as Input) as Void {
        if (input.kind == :previous || input.kind == :next) {
            // The Up button produces :previous.
            SettingOptions.stepValue(_option, _settings, input.kind == :previous ? 1 : -1);
        } else if (input.kind == :tap) {
            SettingOptions.stepValue(_option, _settings, input.xPercent >= 50 ? 1 : -1);
        } else if (input.kind == :select || input.kind == :back) {
            Navigation.popView();
        }
    }

    function onUpdate(dc as Graphics.Dc) as Void {
        var theme = Themes.getTheme(_settings.themeIndex);
        Drawing.clearScreen(dc, theme);
        Drawing.setColor(
            dc,
            Themes.blendColors(theme.text, theme.background, _settings.brightnessPercent)
        );
        var sampleId = _option == :interval ? Rez.Strings.PageIntervalHint : Rez.Strings.SampleText;
        Drawing.drawCenteredText(
            dc,
            38,
            Graphics.FONT_XTINY,
            Drawing.fitText(Labels.loadText(sampleId), Graphics.FONT_XTINY, Display.toX(76), 2)
        );

        Drawing.setColor(dc, theme.text);
        Drawing.drawCenteredText(dc, 20, Graphics.FONT_TINY, _title);
        Drawing.drawCenteredText(
            dc,
            STEPPER_Y_PERCENT,
            Graphics.FONT_TINY,
            SettingOptions.formatValue(_option, _settings)
        );
        drawButton(
            dc,
            theme,
            _option == :theme ? Icons.PREVIOUS : Icons.MINUS,
            BUTTON_INSET_PERCENT
        );
        drawButton(
            dc,
            theme,
            _option == :theme ? Icons.NEXT : Icons.PLUS,
            100 - BUTTON_INSET_PERCENT
        );
    }

    private function drawButton(
        dc as Graphics.Dc,
        theme as Theme,
        icon as Icon,
        xPercent as Number
    ) as Void {
        var x = Display.toX(xPercent);
        var y = Display.toY(STEPPER_Y_PERCENT);
        Drawing.setColor(dc, theme.track);
        dc.fillCircle(x, y, Display.toX(11));
        Drawing.setColor(dc, theme.text);
        Icons.drawIcon(dc, icon, [x, y], Display.toX(8));
    }
}
