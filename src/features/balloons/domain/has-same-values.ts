/** Returns whether `stored` already has every value of `changes`. The comparison is shallow. */
export function hasSameValues<Body extends object>(stored: Body, changes: Partial<Body>): boolean {
  return (Object.keys(changes) as (keyof Body)[]).every((key) => stored[key] === changes[key]);
}
