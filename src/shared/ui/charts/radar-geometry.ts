import { MAX_RATING } from '../../formulation/records/evaluation';

export interface Point {
  x: number;
  y: number;
}

/** Returns each rating's position from the centre, clockwise from the top. */
export function calculateRadarPoints(ratings: number[], radius: number): Point[] {
  'worklet';
  return ratings.map((rating, index) => {
    const angle = (index / ratings.length) * 2 * Math.PI;
    const distance = (rating / MAX_RATING) * radius;
    return { x: Math.sin(angle) * distance, y: -Math.cos(angle) * distance };
  });
}

export function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function createPolygonPath(points: Point[]): string {
  'worklet';
  return `M${points.map((point) => formatPoint(point)).join('L')}Z`;
}

/** Each vertex is a very short segment, which round caps turn into a dot. */
export function createVertexPath(points: Point[]): string {
  'worklet';
  return points.map((point) => `M${formatPoint(point)}h0.01`).join('');
}
