import Toybox.Graphics;
import Toybox.Lang;
import Toybox.WatchUi;

typedef ConfirmCallback as (Method() as Void);

// Asks before a removal. The focus starts on the button that cancels.
class ConfirmationView extends WatchUi.View {
    private const BUTTON_TOP_PERCENT = 60;
    private const BUTTON_HEIGHT_PERCENT = 21;

    private var _question as String;
    private var _bookTitle as String;
    private var _onConfirm as ConfirmCallback;
    private var _isConfirmFocused as Boolean = false;

    function initialize(
        questionId as ResourceId,
        bookTitle as String,
        onConfirm as ConfirmCallback
    ) {
        View.initialize();
        _question = Drawing.fitText(
            Labels.loadText(questionId),
            Graphics.FONT_TINY,
            Display.toX(84),
            2
        );
        _bookTitle = Drawing.fitText(bookTitle, Graphics.FONT_XTINY, Display.toX(66), 1);
        _onConfirm = onConfirm;
    }

    function onInput(input as Input) as Void {
        if (input.kind == :next || input.kind == :previous) {
            _isConfirmFocused = !_isConfirmFocused;
        } else if (input.kind == :select) {
            answerQuestion(_isConfirmFocused);
        } else if (input.kind == :tap && input.yPercent >= BUTTON_TOP_PERCENT) {
            answerQuestion(input.xPercent >= 50);
        } else if (input.kind == :back) {
            answerQuestion(false);
        }
    }

    function onUpdate(dc as Graphics.Dc) as Void {
        var theme = Themes.getMenuTheme();
        Drawing.clearScreen(dc, theme);
        Drawing.setColor(dc, theme.secondaryText);
        Drawing.drawCenteredText(dc, 20, Graphics.FONT_XTINY, _bookTitle);
        Drawing.setColor(dc, theme.text);
        Drawing.drawCenteredText(dc, 40, Graphics.FONT_TINY, _question);
        drawButton(dc, theme, false);
        drawButton(dc, theme, true);
    }

    private function drawButton(dc as Graphics.Dc, theme as Theme, isConfirm as Boolean) as Void {
        var left = Display.toX(isConfirm ? 52 : 19);
        var top = Display.toY(BUTTON_TOP_PERCENT);
        var width = Display.toX(29);
        var height = Display.toY(BUTTON_HEIGHT_PERCENT);
        Drawing.setColor(
            dc,
            isConfirm ? Themes.selectColor(Themes.DESTRUCTIVE_COLOR) : theme.track
        );
        dc.fillRoundedRectangle(left, top, width, height, height / 2);
        Drawing.setColor(dc, theme.text);
        Icons.drawIcon(
            dc,
            isConfirm ? Icons.CHECK : Icons.CROSS,
            [left + width / 2, top + height / 2],
            Display.toX(8)
        );
        if (isConfirm == _isConfirmFocused) {
            dc.setPenWidth(Display.toX(0.8));
            dc.drawRoundedRectangle(left, top, width, height, height / 2);
        }
    }

    private function answerQuestion(isConfirmed as Boolean) as Void {
        if (isConfirmed) {
            _onConfirm.invoke();
        } else {
            Navigation.popView();
        }
    }
}
