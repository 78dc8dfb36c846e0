// The Monkey C plugin of Prettier cannot print an enum.
// prettier-ignore
module Toybox {
  module Cryptography {
    enum HashAlgorithm { HASH_SHA256 = 1 }
  }
  module StringUtil {
    enum Representation {
      REPRESENTATION_STRING_HEX = 1,
      REPRESENTATION_STRING_PLAIN_TEXT = 2,
      REPRESENTATION_BYTE_ARRAY = 3,
    }
  }
  module System {
    enum DisplayMode { DISPLAY_MODE_OFF = 2 }
    enum Language {
      LANGUAGE_ARA = 8389920,
      LANGUAGE_CHS = 8389372,
      LANGUAGE_CHT = 8389371,
      LANGUAGE_HEB = 8389919,
      LANGUAGE_JPN = 8389373,
      LANGUAGE_KOR = 8389696,
      LANGUAGE_THA = 8389548,
    }
    enum ScreenShape { SCREEN_SHAPE_ROUND = 1, SCREEN_SHAPE_RECTANGLE = 3 }
  }
  module Graphics {
    enum ArcDirection { ARC_CLOCKWISE = 1 }
    enum ColorValue { COLOR_WHITE = 0xffffff, COLOR_TRANSPARENT = -1 }
    enum FontDefinition {
      FONT_XTINY = 0,
      FONT_TINY = 1,
      FONT_SMALL = 2,
      FONT_MEDIUM = 3,
      FONT_LARGE = 4,
      FONT_NUMBER_MILD = 5,
    }
    enum TextJustification {
      TEXT_JUSTIFY_RIGHT = 0,
      TEXT_JUSTIFY_CENTER = 1,
      TEXT_JUSTIFY_LEFT = 2,
      TEXT_JUSTIFY_VCENTER = 4,
    }
  }
  module WatchUi {
    enum Key { KEY_ENTER = 4, KEY_ESC = 5 }
    enum SlideType { SLIDE_IMMEDIATE = 0, SLIDE_LEFT = 1, SLIDE_RIGHT = 2 }
    enum SwipeDirection { SWIPE_UP = 0, SWIPE_RIGHT = 1, SWIPE_DOWN = 2, SWIPE_LEFT = 3 }
  }
}
