/** Runs `call` so many times at once. */
export const atOnce = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** How many answers had each status, such as `{ 401: 5, 429: 45 }`. */
export function countStatuses(answers) {
  const counts = {};
  for (const { status } of answers) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

/** To match an answer against. */
export const refusal = (status, code) => ({ status, body: { code } });
