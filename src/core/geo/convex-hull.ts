import type { LatLon } from './coordinates';
import { type LocalOffset, projectToLocal } from './local-projection';

interface Vertex extends LocalOffset {
  readonly position: LatLon;
}

function isLeftTurn(first: Vertex, second: Vertex, third: Vertex): boolean {
  return (
    (second.eastM - first.eastM) * (third.northM - first.northM) >
    (second.northM - first.northM) * (third.eastM - first.eastM)
  );
}

/** Returns one side of the hull without its last vertex, which begins the other side. */
function buildChain(vertices: readonly Vertex[]): Vertex[] {
  const chain: Vertex[] = [];
  for (const vertex of vertices) {
    let [first, second] = chain.slice(-2);
    while (first && second && !isLeftTurn(first, second, vertex)) {
      chain.pop();
      [first, second] = chain.slice(-2);
    }
    chain.push(vertex);
  }
  return chain.slice(0, -1);
}

/** Andrew's monotone chain. Returns the hull anticlockwise, without repeating its first vertex. */
export function computeConvexHull(positions: readonly LatLon[]): LatLon[] {
  const origin = positions[0];
  if (!origin) return [];
  const vertices = positions
    .map((position) => ({ ...projectToLocal(origin, position), position }))
    .sort((first, second) => first.eastM - second.eastM || first.northM - second.northM);
  const hull = [...buildChain(vertices), ...buildChain([...vertices].reverse())];
  return hull.map(({ position: { lat, lon } }) => ({ lat, lon }));
}
