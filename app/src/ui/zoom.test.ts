import { expect, test } from 'vitest';
import { applyGesture, gestureBetween, MAX_ZOOM, WHOLE_PHOTO } from './zoom';

const frame = { width: 400, height: 800 };
const fingersAt = (...xs: number[]) => xs.map((x) => ({ x, y: 0 }));

test('a pinch keeps what is between the fingers in place', () => {
  const zoom = applyGesture(
    WHOLE_PHOTO,
    gestureBetween(fingersAt(80, 120), fingersAt(60, 140)),
    frame,
  );
  expect(zoom.scale).toBe(2);
  expect(100 * zoom.scale + zoom.x).toBe(100);
});

test('a drag stops at the edge of the photo', () => {
  const drag = gestureBetween(fingersAt(0), fingersAt(900));
  expect(applyGesture({ scale: 2, x: 0, y: 0 }, drag, frame)).toEqual({ scale: 2, x: 200, y: 0 });
});

test('zoom stays between the whole photo and its limit, even when the fingers meet', () => {
  const [together, apart] = [fingersAt(0, 0), fingersAt(-150, 150)];
  expect(applyGesture(WHOLE_PHOTO, gestureBetween(together, apart), frame).scale).toBe(MAX_ZOOM);
  expect(applyGesture(WHOLE_PHOTO, gestureBetween(apart, together), frame).scale).toBe(1);
});
