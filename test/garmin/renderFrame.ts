import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { DeviceProfile } from './deviceProfiles';
import { type DrawCommand, type DrawnShape, FONT_ASCENT_RATIO } from './toybox/graphics';

const FONT_HEIGHT_EM = 1.17;
const BEZEL_WIDTH = 10;

/** The watch's font files are not available, so this uses the installed font of the same name. */
function getFont({ fontFamily, isAmoled }: DeviceProfile, fontHeight: number) {
  const weight = isAmoled ? 'normal' : 'bold';
  const size = Math.round(fontHeight / FONT_HEIGHT_EM);
  return `${weight} ${size}px "${fontFamily}", "Noto Sans CJK SC", sans-serif`;
}

export function createCanvasMeasurer(profile: DeviceProfile) {
  const context = createCanvas(1, 1).getContext('2d');
  return (text: string, fontHeight: number) => {
    context.font = getFont(profile, fontHeight);
    return Math.round(context.measureText(text).width);
  };
}

function traceShape(context: SKRSContext2D, { type, args }: DrawnShape) {
  const [x = 0, y = 0, ...parameters] = args;
  if (type === 'clear') {
    context.rect(0, 0, context.canvas.width, context.canvas.height);
  } else if (type === 'drawLine') {
    const [endX = 0, endY = 0] = parameters;
    context.moveTo(x, y);
    context.lineTo(endX, endY);
  } else if (type === 'drawArc' || type === 'fillCircle') {
    const [radius = 0, , startDegrees = 0, endDegrees = 0] = parameters;
    const sweepDegrees = (startDegrees - endDegrees + 360) % 360 || 360;
    const startRadians = (-startDegrees * Math.PI) / 180;
    context.arc(x, y, radius, startRadians, startRadians + (sweepDegrees * Math.PI) / 180);
  } else {
    const [width = 0, height = 0, radius = 0] = parameters;
    context.roundRect(x, y, width, height, radius);
  }
}

/** Returns a PNG of `frame` inside a bezel. */
export function renderFrame(profile: DeviceProfile, frame: DrawCommand[]) {
  const { width, height, shape } = profile;
  const canvas = createCanvas(width + 2 * BEZEL_WIDTH, height + 2 * BEZEL_WIDTH);
  const context = canvas.getContext('2d');
  context.translate(BEZEL_WIDTH, BEZEL_WIDTH);
  context.roundRect(0, 0, width, height, shape === 'round' ? width / 2 : width / 8);
  context.strokeStyle = '#55565b';
  context.lineWidth = BEZEL_WIDTH * 1.5;
  context.stroke();
  context.clip();

  for (const command of frame) {
    context.fillStyle = context.strokeStyle = `#${command.color.toString(16).padStart(6, '0')}`;
    if (command.type === 'text') {
      context.font = getFont(profile, command.height);
      context.fillText(
        command.text,
        command.left,
        command.top + command.height * FONT_ASCENT_RATIO,
      );
      continue;
    }
    context.beginPath();
    traceShape(context, command);
    context.lineWidth = command.penWidth;
    if (command.type.startsWith('draw')) context.stroke();
    else context.fill();
  }
  return canvas.toBuffer('image/png');
}
