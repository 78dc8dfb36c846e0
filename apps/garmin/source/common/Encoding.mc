import Toybox.Cryptography;
import Toybox.Lang;
import Toybox.StringUtil;

// Native conversions. A Monkey C loop over the bytes of a chunk would trip the watchdog.
module Encoding {
    function encodeUtf8(text as String) as ByteArray {
        var bytes = StringUtil.convertEncodedString(text, {
            :fromRepresentation => StringUtil.REPRESENTATION_STRING_PLAIN_TEXT,
            :toRepresentation => StringUtil.REPRESENTATION_BYTE_ARRAY,
        });
        return bytes as ByteArray;
    }

    function encodeHex(bytes as ByteArray) as String {
        var digits = StringUtil.convertEncodedString(bytes, {
            :fromRepresentation => StringUtil.REPRESENTATION_BYTE_ARRAY,
            :toRepresentation => StringUtil.REPRESENTATION_STRING_HEX,
        });
        return (digits as String).toLower();
    }

    function createSha256() as Cryptography.Hash {
        return new Cryptography.Hash({ :algorithm => Cryptography.HASH_SHA256 });
    }
}
