import Toybox.Graphics;
import Toybox.Lang;
import Toybox.System;

module Display {
    const WIDTH as Number = System.getDeviceSettings().screenWidth;
    const HEIGHT as Number = System.getDeviceSettings().screenHeight;
    const IS_ROUND as Boolean = System.getDeviceSettings().screenShape == System.SCREEN_SHAPE_ROUND;
    // The other supported displays have 64 colors.
    const IS_AMOLED as Boolean = System.getDeviceSettings().requiresBurnInProtection;
    const TEXT_FONTS as Array<Graphics.FontDefinition> = [
        Graphics.FONT_XTINY,
        Graphics.FONT_TINY,
        Graphics.FONT_SMALL,
        Graphics.FONT_MEDIUM,
        Graphics.FONT_LARGE,
    ];

    // Converts a percentage of the screen's width to pixels.
    function toX(percent as Numeric) as Number {
        return ((WIDTH * percent) / 100.0 + 0.5).toNumber();
    }

    // Converts a percentage of the screen's height to pixels.
    function toY(percent as Numeric) as Number {
        return ((HEIGHT * percent) / 100.0 + 0.5).toNumber();
    }
}
