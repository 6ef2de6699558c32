export const MAX_ZOOM = 6;

/** A point measured from the middle of the frame. */
export interface Point {
  x: number;
  y: number;
}

/** How far a photo is enlarged, and where its middle has moved to. */
export interface Zoom extends Point {
  scale: number;
}

export const WHOLE_PHOTO: Zoom = { scale: 1, x: 0, y: 0 };

interface Gesture {
  from: Point;
  to: Point;
  factor: number;
}

/** Enlarges by `factor` and carries what was at `from` to `to`, without leaving the frame. */
export function applyGesture(
  zoom: Zoom,
  { from, to, factor }: Gesture,
  frame: { width: number; height: number },
): Zoom {
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_ZOOM);
  const along = (axis: keyof Point, length: number): number => {
    const slack = (length * (scale - 1)) / 2;
    const moved = to[axis] - ((from[axis] - zoom[axis]) * scale) / zoom.scale;
    return Math.min(Math.max(moved, -slack), slack);
  };
  return { scale, x: along('x', frame.width), y: along('y', frame.height) };
}

/** The drag or pinch between two positions of the same fingers. */
export function gestureBetween(before: Point[], after: Point[]): Gesture {
  return { from: middle(before), to: middle(after), factor: spread(after) / spread(before) };
}

function middle(fingers: Point[]): Point {
  const mean = (axis: keyof Point): number =>
    fingers.reduce((sum, finger) => sum + finger[axis], 0) / fingers.length;
  return { x: mean('x'), y: mean('y') };
}

function spread([first, second]: Point[]): number {
  return first && second ? Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1) : 1;
}
