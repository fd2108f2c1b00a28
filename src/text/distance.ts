/** "0.3 km", "2.4 km" or "38 km". */
export function formatKilometres(metres: number): string {
  return `${(metres / 1000).toFixed(metres < 10_000 ? 1 : 0)} km`;
}

/** "14 m" or "2.4 km". */
export function formatDistance(metres: number): string {
  const rounded = Math.round(metres);
  return rounded < 1000 ? `${rounded} m` : formatKilometres(rounded);
}
