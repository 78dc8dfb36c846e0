import type { WatchScreen } from '@reader/protocol';
import { type KeyboardEvent, type ReactNode, useEffect, useRef } from 'react';
import './watch.css';

/** One notch of a mouse wheel scrolls at least this far. A trackpad reports fractions of it. */
const WHEEL_PIXELS_PER_DETENT = 100;
const DETENTS_BY_KEY: Partial<Record<string, number>> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

export interface SimulatedWatch {
  services: { screen: WatchScreen };
  rotateCrown: (detentCount: number) => void;
  pressBack: () => void;
}

interface WatchFrameProps {
  name: string;
  watch: SimulatedWatch;
  children: ReactNode;
}

export function WatchFrame({ name, watch, children }: WatchFrameProps): ReactNode {
  const caseRef = useRef<HTMLDivElement>(null);
  const { shape, width, height } = watch.services.screen;

  // React's wheel listener is passive, so it cannot stop the page from scrolling.
  useEffect(() => {
    function handleWheel(event: WheelEvent): void {
      event.preventDefault();
      const detentCount = Math.min(Math.abs(event.deltaY) / WHEEL_PIXELS_PER_DETENT, 1);
      watch.rotateCrown(Math.sign(event.deltaY) * detentCount);
    }
    const element = caseRef.current;
    element?.addEventListener('wheel', handleWheel, { passive: false });
    return () => element?.removeEventListener('wheel', handleWheel);
  }, [watch]);

  function handleKeyDown(event: KeyboardEvent): void {
    const detentCount = DETENTS_BY_KEY[event.key];
    if (detentCount) {
      event.preventDefault();
      watch.rotateCrown(detentCount);
    } else if (event.key === 'Escape') {
      watch.pressBack();
    }
  }

  return (
    <div
      ref={caseRef}
      className={`watch-case ${shape}`}
      role="group"
      aria-label={name}
      tabIndex={0}
      onKeyDown={handleKeyDown}
      // A tapped control can unmount, which would take the keyboard focus away from the watch.
      onPointerUpCapture={() => caseRef.current?.focus({ preventScroll: true })}
    >
      <div className="watch-screen" data-testid={`${name} screen`} style={{ width, height }}>
        {children}
      </div>
      <div className="watch-crown">
        <button
          aria-label="Turn crown back"
          title="Turn back"
          onClick={() => watch.rotateCrown(-1)}
        />
        <button
          aria-label="Turn crown forward"
          title="Turn forward"
          onClick={() => watch.rotateCrown(1)}
        />
      </div>
      <button
        className="watch-button"
        aria-label="Side button"
        title="Back"
        onClick={watch.pressBack}
      />
    </div>
  );
}
