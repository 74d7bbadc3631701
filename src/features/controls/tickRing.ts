// A ring of ticks around the origin, as SVG path data.

/** `turnRatio` runs clockwise from twelve o'clock. */
export function getRingPoint(turnRatio: number, radius: number): Readonly<{ x: number; y: number }> {
  const angle = 2 * Math.PI * turnRatio;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** A tick starts at `radius` and runs outwards, or inwards if its length is negative. */
export function buildTickRingPath(
  tickCount: number,
  radius: number,
  getTickLength: (index: number) => number,
): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const start = getRingPoint(index / tickCount, radius);
    const end = getRingPoint(index / tickCount, radius + getTickLength(index));
    return `M${start.x.toFixed(1)} ${start.y.toFixed(1)}L${end.x.toFixed(1)} ${end.y.toFixed(1)}`;
  }).join('');
}
