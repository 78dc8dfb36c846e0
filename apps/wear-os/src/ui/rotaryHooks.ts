import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../services/ServicesContext';

const SCROLL_DISTANCE_PER_DETENT = 56;
/** Rotary events closer than this extend one scroll animation. */
const ROTATION_TIMEOUT_MS = 300;

function useRotaryListener(onRotate: (detentCount: number) => void): void {
  const { input } = useServices();
  const handleRotate = useEffectEvent(onRotate);
  useEffect(() => input.addRotaryListener((detentCount) => handleRotate(detentCount)), [input]);
}

/** Reports whole detents. The fractions from a smooth crown accumulate. */
export function useRotarySteps(onStep: (stepCount: number) => void): void {
  const remainder = useRef(0);
  useRotaryListener((detentCount) => {
    const isReversing = detentCount * remainder.current < 0;
    const total = isReversing ? detentCount : detentCount + remainder.current;
    const stepCount = Math.trunc(total);
    remainder.current = total - stepCount;
    if (stepCount !== 0) onStep(stepCount);
  });
}

interface RotaryScrollOptions {
  maxOffset: number;
  getOffset: () => number;
  scrollTo: (offset: number) => void;
}

export function useRotaryScroll({ maxOffset, getOffset, scrollTo }: RotaryScrollOptions): void {
  const lastTarget = useRef({ offset: 0, time: 0 });
  useRotaryListener((detentCount) => {
    const time = Date.now();
    const isContinuing = time - lastTarget.current.time < ROTATION_TIMEOUT_MS;
    const startOffset = isContinuing ? lastTarget.current.offset : getOffset();
    const offset = clamp(startOffset + detentCount * SCROLL_DISTANCE_PER_DETENT, 0, maxOffset);
    lastTarget.current = { offset, time };
    scrollTo(offset);
  });
}
