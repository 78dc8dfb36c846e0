import Toybox.Lang;

module Toybox {
    module Graphics {
        typedef ColorType as Number or ColorValue;

        function createBufferedBitmap(
            options as { :width as Number, :height as Number }
        ) as BufferedBitmapReference;
        function fitTextToArea(
            text as String,
            font as FontDefinition,
            width as Numeric,
            height as Numeric,
            truncate as Boolean
        ) as String?;
        function getFontAscent(font as FontDefinition) as Number;
        function getFontHeight(font as FontDefinition) as Number;

        class BufferedBitmap {
            function getDc() as Dc;
        }
        class BufferedBitmapReference {
            function get() as BufferedBitmap?;
        }
        class Dc {
            function clear() as Void;
            function drawArc(
                x as Numeric,
                y as Numeric,
                radius as Numeric,
                direction as ArcDirection,
                degreeStart as Numeric,
                degreeEnd as Numeric
            ) as Void;
            function drawLine(x1 as Numeric, y1 as Numeric, x2 as Numeric, y2 as Numeric) as Void;
            function drawRoundedRectangle(
                x as Numeric,
                y as Numeric,
                width as Numeric,
                height as Numeric,
                radius as Numeric
            ) as Void;
            function drawText(
                x as Numeric,
                y as Numeric,
                font as FontDefinition,
                text as Object?,
                justification as TextJustification or Number
            ) as Void;
            function fillCircle(x as Numeric, y as Numeric, radius as Numeric) as Void;
            function fillRoundedRectangle(
                x as Numeric,
                y as Numeric,
                width as Numeric,
                height as Numeric,
                radius as Numeric
            ) as Void;
            function getTextDimensions(text as String, font as FontDefinition) as [Number, Number];
            function getTextWidthInPixels(text as String, font as FontDefinition) as Number;
            function setAntiAlias(enabled as Boolean) as Void;
            function setColor(foreground as ColorType, background as ColorType) as Void;
            function setPenWidth(width as Numeric) as Void;
        }
    }

    module WatchUi {
        typedef InputDelegates as BehaviorDelegate;
        typedef Views as View;

        function loadResource(resource as ResourceId) as Array or Dictionary or String;
        function popView(transition as SlideType) as Void;
        function pushView(
            view as Views,
            delegate as InputDelegates?,
            transition as SlideType
        ) as Void;
        function requestUpdate() as Void;
        function showToast(text as String or ResourceId, options as Dictionary?) as Void;

        class BehaviorDelegate {
            function initialize();
        }
        class ClickEvent {
            function getCoordinates() as [Number, Number];
        }
        class KeyEvent {
            function getKey() as Key;
        }
        class SwipeEvent {
            function getDirection() as SwipeDirection;
        }
        class View {
            function initialize();
        }
    }
}
