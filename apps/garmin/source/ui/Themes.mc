import Toybox.Lang;

// `[on AMOLED, on a 64-color display]`. The channels of the second are multiples of 0x55.
typedef ColorPair as [Number, Number];

class Theme {
    var background as Number;
    var text as Number;
    var secondaryText as Number;
    var accent as Number;
    // The unfilled part of a ring or a bar.
    var track as Number;

    function initialize(colors as Array<ColorPair>) {
        background = Themes.selectColor(colors[0]);
        text = Themes.selectColor(colors[1]);
        secondaryText = Themes.selectColor(colors[2]);
        accent = Themes.selectColor(colors[3]);
        track = Themes.selectColor(colors[4]);
    }
}

module Themes {
    const NAMES as Array<String> = ["dark", "sepia", "light"];
    // For each name: background, text, secondary text, accent and track.
    // prettier-ignore
    const THEME_COLORS = [
    [[0x000000, 0x000000], [0xeae5dc, 0xffffff], [0xa8a196, 0xaaaaaa], [0x8fd0be, 0x55ffaa], [0x33302b, 0x555555]],
    [[0xf1e8d0, 0xffffaa], [0x4a392b, 0x550000], [0x6f5d49, 0x555500], [0x1e5b4f, 0x005555], [0xddd0b0, 0xffaa55]],
    [[0xffffff, 0xffffff], [0x211e1a, 0x000000], [0x6a635a, 0x555555], [0x1e5b4f, 0x005555], [0xe4ded2, 0xaaaaaa]],
  ] as Array<Array<ColorPair> >;
    // In the order of the phone's `COVER_COLORS`.
    const COVER_COLORS as Array<ColorPair> = [
        [0x27496b, 0x0055aa],
        [0x8c4354, 0xaa0055],
        [0xa34f2a, 0xaa5500],
        [0x4c5a32, 0x005500],
        [0x1f5c5a, 0x005555],
        [0x5b4672, 0x5555aa],
        [0x7d5a1e, 0x555500],
        [0x45484f, 0x555555],
    ];
    const FOCUS_COLOR as ColorPair = [0x1d332d, 0x005555];
    const DESTRUCTIVE_COLOR as ColorPair = [0x8c1d18, 0xaa0000];
    const AMOLED_SURFACE_COLOR = 0x211f1c;
    const CHANNEL_STEP_OF_64_COLORS = 0x55;

    function selectColor(colors as ColorPair) as Number {
        return Display.IS_AMOLED ? colors[0] : colors[1];
    }

    function getTheme(themeIndex as Number) as Theme {
        return new Theme(THEME_COLORS[themeIndex]);
    }

    // Lists and dialogs are dark in every reading theme.
    function getMenuTheme() as Theme {
        return getTheme(0);
    }

    function getCoverColor(bookId as String) as Number {
        var characters = bookId.toCharArray();
        var sum = 0;
        for (var index = 0; index < characters.size(); index++) {
            sum += characters[index].toNumber();
        }
        return selectColor(COVER_COLORS[sum % COVER_COLORS.size()]);
    }

    // Returns `foreground` at `opacityPercent` over `background`, in a color that the display has.
    function blendColors(
        foreground as Number,
        background as Number,
        opacityPercent as Number
    ) as Number {
        var step = Display.IS_AMOLED ? 1 : CHANNEL_STEP_OF_64_COLORS;
        var color = 0;
        for (var shift = 0; shift <= 16; shift += 8) {
            var foregroundChannel = (foreground >> shift) & 0xff;
            var backgroundChannel = (background >> shift) & 0xff;
            var channel =
                backgroundChannel +
                ((foregroundChannel - backgroundChannel) * opacityPercent) / 100;
            var roundedChannel = ((channel + step / 2) / step) * step;
            color += roundedChannel << shift;
        }
        return color;
    }
}
