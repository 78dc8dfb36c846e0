// The reader uses none of these constants, but the analyzer does not start unless they exist.
module Toybox {
    module AntPlus {
        const INVALID_CADENCE = -1;
        const INVALID_SPEED = -1;
    }
    module Communications {
        const BLE_CONNECTION_UNAVAILABLE = -1;
        const BLE_ERROR = -1;
        const BLE_HOST_TIMEOUT = -1;
        const BLE_NO_DATA = -1;
        const BLE_QUEUE_FULL = -1;
        const BLE_REQUEST_CANCELLED = -1;
        const BLE_REQUEST_TOO_LARGE = -1;
        const BLE_SERVER_TIMEOUT = -1;
        const BLE_UNKNOWN_SEND_ERROR = -1;
        const INVALID_HTTP_BODY_IN_NETWORK_RESPONSE = -1;
        const INVALID_HTTP_BODY_IN_REQUEST = -1;
        const INVALID_HTTP_HEADER_FIELDS_IN_NETWORK_RESPONSE = -1;
        const INVALID_HTTP_HEADER_FIELDS_IN_REQUEST = -1;
        const INVALID_HTTP_METHOD_IN_REQUEST = -1;
        const NETWORK_REQUEST_TIMED_OUT = -1;
        const NETWORK_RESPONSE_OUT_OF_MEMORY = -1;
        const NETWORK_RESPONSE_TOO_LARGE = -1;
        const REQUEST_CANCELLED = -1;
        const REQUEST_CONNECTION_DROPPED = -1;
        const SECURE_CONNECTION_REQUIRED = -1;
        const STORAGE_FULL = -1;
        const UNABLE_TO_PROCESS_HLS = -1;
        const UNABLE_TO_PROCESS_IMAGE = -1;
        const UNABLE_TO_PROCESS_MEDIA = -1;
        const UNSUPPORTED_CONTENT_TYPE_IN_RESPONSE = -1;
    }
    module WatchUi {
        const LAYOUT_HALIGN_CENTER = -1;
        const LAYOUT_HALIGN_LEFT = -1;
        const LAYOUT_HALIGN_RIGHT = -1;
        const LAYOUT_HALIGN_START = -1;
        const LAYOUT_VALIGN_BOTTOM = -1;
        const LAYOUT_VALIGN_CENTER = -1;
        const LAYOUT_VALIGN_START = -1;
        const LAYOUT_VALIGN_TOP = -1;
    }
}
