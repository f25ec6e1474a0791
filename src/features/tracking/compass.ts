const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function getCompassPoint(heading: number): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round(heading / 45) % COMPASS_POINTS.length]!;
}
