import Toybox.Graphics;
import Toybox.Lang;

// An arc along the right rim of a round screen, or a bar at the right edge of a rectangular one.
module ScrollIndicator {
    const TRACK_DEGREES = 40;
    const TRACK_HEIGHT_PERCENT = 30;
    const THUMB_LENGTH_PERCENT = 30;

    function drawIndicator(dc as Graphics.Dc, theme as Theme, scrollPercent as Number) as Void {
        Drawing.setColor(dc, theme.track);
        drawSegment(dc, 0, 100);
        Drawing.setColor(dc, theme.text);
        drawSegment(dc, ((100 - THUMB_LENGTH_PERCENT) * scrollPercent) / 100, THUMB_LENGTH_PERCENT);
    }

    // Both percentages refer to the length of the track.
    function drawSegment(
        dc as Graphics.Dc,
        startPercent as Number,
        lengthPercent as Number
    ) as Void {
        var width = Display.toX(1.4);
        if (Display.IS_ROUND) {
            var startDegrees = TRACK_DEGREES / 2 - (TRACK_DEGREES * startPercent) / 100;
            Drawing.drawRimArc(dc, startDegrees, (TRACK_DEGREES * lengthPercent) / 100, width);
        } else {
            var trackHeight = Display.toY(TRACK_HEIGHT_PERCENT);
            var top = Display.toY(50) - trackHeight / 2 + (trackHeight * startPercent) / 100;
            var height = (trackHeight * lengthPercent) / 100;
            dc.fillRoundedRectangle(Display.toX(96), top, width, height, width / 2);
        }
    }
}
