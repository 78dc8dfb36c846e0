import Toybox.Lang;

// The files in this directory declare the Toybox members that the reader uses, with the
// signatures of Garmin's public API reference.
module Toybox {
    module Lang {
        typedef Numeric as Number or Float or Long or Double;
        typedef Decimal as Float or Double;

        function format(format as String, parameters as Array) as String;

        class Object {
            function equals(other as Object?) as Boolean;
            function method(methodName as Symbol) as Method;
            function toString() as String;
        }
        class Boolean {
        }
        class ByteArray {
            function size() as Number;
        }
        class Char {
            function toNumber() as Number;
        }
        class Double {
            function toNumber() as Number;
        }
        class Float {
            function toNumber() as Number;
        }
        class Long {
        }
        class Number {
            function format(format as String) as String;
            function toChar() as Char;
        }
        class ResourceId {
        }
        class Symbol {
        }
        class Method {
            function invoke(parameters) as Object?;
        }
        class Exception {
        }
        class StorageFullException extends Lang.Exception {
        }
        class String {
            function find(string as String) as Number?;
            function length() as Number;
            function substring(startIndex as Number?, endIndex as Number?) as String?;
            function toCharArray() as Array<Char>;
            function toLower() as String;
            function toNumber() as Number?;
        }
        class Array {
            function add(object as Object?) as Array;
            function addAll(array as Array) as Array;
            function indexOf(object as Object?) as Number;
            function remove(object as Object?) as Boolean;
            function size() as Number;
            function slice(startIndex as Number?, endIndex as Number?) as Array;
        }
        class Dictionary {
        }
    }
}
