import Toybox.Graphics;
import Toybox.Lang;
import Toybox.StringUtil;
import Toybox.System;

// The metrics that the phone paginates with. Fonts differ by model and by language.
module FontReport {
    // The phone's `garminFonts.ts` has the same two constants.
    const MEASURED_CHARACTERS =
        " !\"#$%&'()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[\\]^_`" +
        "abcdefghijklmnopqrstuvwxyz{|}~‘’“”–—…«»" +
        "абвгдежзийклмнопрстуфхцчшщъыьэюя" +
        "αβγδεζηθικλμνξοπρςστυφχψω中";
    const WIDTH_BIAS = 32;

    // Of the font's height.
    const ESTIMATED_WIDTH_PERCENT = 60;

    function createReport() as Dictionary {
        // Only a drawing context can measure text, and the screen's is valid only during `onUpdate`.
        var bitmap = Graphics.createBufferedBitmap({ :width => 1, :height => 1 }).get();
        var dc = bitmap != null ? (bitmap as Graphics.BufferedBitmap).getDc() : null;
        var sizes = [] as Array<Dictionary>;
        for (var index = 0; index < Display.TEXT_FONTS.size(); index++) {
            sizes.add(measureFont(dc, Display.TEXT_FONTS[index]));
        }
        return { "sizes" => sizes, "scripts" => getScripts() };
    }

    function measureFont(dc as Graphics.Dc?, font as Graphics.FontDefinition) as Dictionary {
        var characters = MEASURED_CHARACTERS.toCharArray();
        var characterCount = characters.size();
        var widths = [] as Array<Char>;
        for (var index = 0; index < characterCount; index++) {
            var text = characters[index].toString();
            var width =
                dc != null ? dc.getTextWidthInPixels(text, font) : estimateWidth(text, font);
            widths.add((width + WIDTH_BIAS).toChar());
        }
        return {
            "height" => Graphics.getFontHeight(font),
            "widths" => StringUtil.charArrayToString(widths),
        };
    }

    // Used when the system cannot allocate the bitmap. It overestimates, which only shortens lines.
    function estimateWidth(character as String, font as Graphics.FontDefinition) as Number {
        var fontHeight = Graphics.getFontHeight(font);
        return character.equals("中") ? fontHeight : (fontHeight * ESTIMATED_WIDTH_PERCENT) / 100;
    }

    // There is no query for glyphs. The watch loads the font set of its system language.
    function getScripts() as Array<String> {
        var scriptsByLanguage =
            ({
                System.LANGUAGE_CHS => ["latin", "cyrillic", "han"],
                System.LANGUAGE_CHT => ["latin", "han"],
                System.LANGUAGE_JPN => ["latin", "han", "kana"],
                System.LANGUAGE_KOR => ["latin", "hangul"],
                System.LANGUAGE_THA => ["latin", "thai"],
                System.LANGUAGE_ARA => ["latin", "arabic"],
                System.LANGUAGE_HEB => ["latin", "hebrew"],
            }) as Dictionary<System.Language, Array<String> >;
        var scripts = scriptsByLanguage[System.getDeviceSettings().systemLanguage];
        return scripts != null ? scripts : ["latin", "cyrillic", "greek"] as Array<String>;
    }
}
