import Toybox.Lang;

module Toybox {
    module Application {
        function getApp() as AppBase;
        class AppBase {
            function initialize();
        }
        module Storage {
            typedef ValueType as
                Number or Float or String or Boolean or Array or Dictionary or Null;
            function clearValues() as Void;
            function deleteValue(key as String) as Void;
            function getValue(key as String) as ValueType;
            function setValue(key as String, value as ValueType) as Void;
        }
    }

    module Attention {
        class BacklightOnTooLongException extends Lang.Exception {
        }
        function backlight(setting as Boolean or Float) as Void;
    }

    module Communications {
        typedef TransmitType as Number or Float or String or Boolean or Array or Dictionary or Null;
        class ConnectionListener {
            function initialize();
        }
        class PhoneAppMessage {
            var data as Object?;
        }
        function registerForPhoneAppMessages(
            method as (Method(message as PhoneAppMessage) as Void)
        ) as Void;
        function transmit(
            content as TransmitType,
            options as Dictionary?,
            listener as ConnectionListener
        ) as Void;
    }

    module Cryptography {
        class Hash {
            function initialize(options as { :algorithm as HashAlgorithm });
            function digest() as ByteArray;
            function update(message as ByteArray) as Void;
        }
    }

    module Math {
        function cos(x as Numeric) as Decimal;
        function sin(x as Numeric) as Decimal;
        function toRadians(x as Numeric) as Decimal;
    }

    module StringUtil {
        function charArrayToString(charArray as Array<Char>) as String;
        function convertEncodedString(
            input as String or ByteArray,
            options as
                { :fromRepresentation as Representation, :toRepresentation as Representation }
        ) as String or ByteArray;
    }

    module System {
        class ClockTime {
            var hour as Number;
            var min as Number;
            var sec as Number;
        }
        class DeviceSettings {
            var is24Hour as Boolean;
            var requiresBurnInProtection as Boolean;
            var screenHeight as Number;
            var screenShape as ScreenShape;
            var screenWidth as Number;
            var systemLanguage as Language;
        }
        function getClockTime() as ClockTime;
        function getDeviceSettings() as DeviceSettings;
        function getDisplayMode() as DisplayMode;
        function getTimer() as Number;
    }

    module Time {
        class Moment {
            function value() as Number;
        }
        function now() as Moment;
    }

    module Timer {
        class Timer {
            function start(
                callback as (Method() as Void),
                time as Number,
                repeat as Boolean
            ) as Void;
            function stop() as Void;
        }
    }
}
