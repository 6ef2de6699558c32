import { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import type { LiteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import svgpath from 'svgpath';

/** What a formula draws. The origin is at the left end of its baseline, and y runs downwards. */
export interface Outline {
  /** SVG path data to fill. Bars are apart, or they would cancel the glyphs that they overlap. */
  glyphs: string;
  bars: string;
  /** SVG path data to draw with a pen of `STROKE_WIDTH`. */
  strokes: string;
  /** Words in a script that the math font lacks. */
  labels: Label[];
}

export interface Label {
  text: string;
  x: number;
  y: number;
  size: number;
  /** The room that was left for it. */
  width: number;
}

export const STROKE_WIDTH = 50;

interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/**
 * Flattens MathJax's tree of groups into a few paths. A phone makes a native view of each SVG
 * element, and does not clip the nested `<svg>` from which tall brackets are built.
 */
export function outlineOf(svg: LiteElement, adaptor: LiteAdaptor): Outline {
  const outline: Outline = { glyphs: '', bars: '', strokes: '', labels: [] };

  function visit(element: LiteElement, inherited: string, clip?: Box): void {
    const attribute = (name: string): string => String(adaptor.getAttribute(element, name) ?? '');
    const number = (name: string): number => parseFloat(attribute(name)) || 0;
    const [x, y, width, height] = [number('x'), number('y'), number('width'), number('height')];
    let transform = `${inherited} ${attribute('transform')}`;

    if (element.kind === 'path') {
      outline[attribute('fill') === 'none' ? 'strokes' : 'glyphs'] += place(
        attribute('d'),
        transform,
        clip,
      );
    } else if (element.kind === 'rect') {
      const isFrame = attribute('fill') === 'none' || attribute('data-frame');
      const path = place(`M${x} ${y}h${width}v${height}h${-width}Z`, transform);
      if (!attribute('data-bgcolor')) outline[isFrame ? 'strokes' : 'bars'] += path;
    } else if (element.kind === 'line') {
      outline.strokes += place(`M${['x1', 'y1', 'x2', 'y2'].map(number).join(' ')}`, transform);
    } else if (element.kind === 'text') {
      const size = number('font-size');
      const box = boxOf(0, -size, adaptor.nodeSize(element)[0] * size, size, transform);
      outline.labels.push({
        text: adaptor.textContent(element),
        x: box.left,
        y: box.bottom,
        size: box.bottom - box.top,
        width: box.right - box.left,
      });
    } else if (element.kind === 'svg' && element !== svg) {
      const [viewX = 0, viewY = 0] = attribute('viewBox').split(' ').map(Number);
      clip = boxOf(x, y, width, height, transform);
      transform += ` translate(${x - viewX} ${y - viewY})`;
    }
    for (const child of element.children) {
      if (child instanceof LiteElement) visit(child, transform, clip);
    }
  }

  visit(svg, '');
  return outline;
}

function place(data: string, transform: string, clip?: Box): string {
  const path = svgpath(data).transform(transform).abs();
  // Only the straight middle of a stretched sign is clipped, so moving its points in cuts it.
  if (clip) {
    path.iterate((segment) => {
      const values: (string | number)[] = segment;
      for (let at = 1; at + 1 < values.length; at += 2) {
        values[at] = Math.min(clip.right, Math.max(clip.left, Number(values[at])));
        values[at + 1] = Math.min(clip.bottom, Math.max(clip.top, Number(values[at + 1])));
      }
    });
  }
  return path.round(0).toString();
}

function boxOf(x: number, y: number, width: number, height: number, transform: string): Box {
  const diagonal = place(`M${x} ${y}l${width} ${height}`, transform);
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = diagonal.match(/-?\d+/g)?.map(Number) ?? [];
  return {
    left: Math.min(x1, x2),
    right: Math.max(x1, x2),
    top: Math.min(y1, y2),
    bottom: Math.max(y1, y2),
  };
}
