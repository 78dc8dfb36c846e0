import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { createCanvas, Path2D } from '@napi-rs/canvas';

// The mark is an open book inside a watch case, in a 100 by 100 box centered on 0,0.
const MARK_SIZE = 100;
const RING_RADIUS = 42;
const RIGHT_PAGE = 'M1.6 -12.5 Q11 -20 24 -17.5 L24 14.5 Q11 12.5 1.6 19.5 Z';
const LEFT_PAGE = 'M-1.6 -12.5 Q-11 -20 -24 -17.5 L-24 14.5 Q-11 12.5 -1.6 19.5 Z';

const GREEN = '#1E5B4F';
const MINT = '#8FD0BE';
const PAPER = '#FAF7F1';

interface IconOptions {
  size: number;
  /** The mark's width as a fraction of the image. */
  markScale: number;
  bookColor: string;
  ringColor: string;
  background?: 'square' | 'circle';
}

function drawIcon({ size, markScale, bookColor, ringColor, background }: IconOptions): Buffer {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  if (background) {
    context.fillStyle = GREEN;
    context.roundRect(0, 0, size, size, background === 'circle' ? size / 2 : 0);
    context.fill();
  }
  const scale = (size * markScale) / MARK_SIZE;
  context.setTransform(scale, 0, 0, scale, size / 2, size / 2);

  context.strokeStyle = ringColor;
  context.lineWidth = 6;
  context.beginPath();
  context.arc(0, 0, RING_RADIUS, 0, 2 * Math.PI);
  context.stroke();

  context.fillStyle = ringColor;
  context.beginPath();
  context.roundRect(RING_RADIUS + 1, -7.5, 7, 15, 2.5);
  context.fill();

  context.fillStyle = bookColor;
  context.fill(new Path2D(`${LEFT_PAGE} ${RIGHT_PAGE}`));
  return canvas.toBuffer('image/png');
}

const onGreen = { size: 1024, bookColor: PAPER, ringColor: MINT };
const appIcon: IconOptions = { ...onGreen, markScale: 0.76, background: 'square' };
const adaptiveIcon: IconOptions = { ...onGreen, markScale: 0.5 };
const splashIcon = { size: 640, markScale: 0.8 };

const ICONS_BY_PATH: Record<string, IconOptions> = {
  'apps/phone/assets/icon.png': appIcon,
  'apps/phone/assets/adaptive-icon.png': adaptiveIcon,
  'apps/phone/assets/splash-light.png': { ...splashIcon, bookColor: GREEN, ringColor: GREEN },
  'apps/phone/assets/splash-dark.png': { ...splashIcon, bookColor: PAPER, ringColor: MINT },
  'apps/phone/assets/notification-icon.png': {
    size: 96,
    markScale: 0.96,
    bookColor: 'white',
    ringColor: 'white',
  },
  'apps/wear-os/assets/icon.png': appIcon,
  'apps/wear-os/assets/adaptive-icon.png': adaptiveIcon,
  'apps/watchos/icon.png': appIcon,
  'apps/garmin/resources/drawables/launcher_icon.png': {
    ...appIcon,
    size: 70,
    background: 'circle',
  },
};

for (const [path, options] of Object.entries(ICONS_BY_PATH)) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, drawIcon(options));
}
