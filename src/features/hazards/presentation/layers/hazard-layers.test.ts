import { generateCrowdedWorld } from '@dev/hazard-samples/crowded-world';
import {
  createAirspace,
  createPosition,
  createPowerLine,
  createSquare,
  indexHazards,
} from '@dev/hazard-samples/hazard-builders';

import { computeViewport } from '@/core/platform/map/map-geometry';
import type { MapLayer } from '@/core/platform/map/map-scene';
import { createFormatter } from '@/core/units/formatter';
import { metricUnits } from '@/core/units/regional-units';

import { createAirspaceLayerBuilder } from './airspace-layers';
import { createDrawnView, SHAPE_BUDGET } from './drawn-view';
import { createObstacleLayerBuilder } from './obstacle-layer';

const FRAME = { width: 390, height: 790, insets: { top: 0, right: 0, bottom: 0, left: 0 } };
const Icon = () => null;
const ICONS = { powerLine: Icon, cable: Icon, windTurbine: Icon, mast: Icon };
const buildObstacles = createObstacleLayerBuilder(createFormatter(metricUnits, null), ICONS);
const buildAirspaces = createAirspaceLayerBuilder(false);

const createView = (zoom: number, eastM = 0) =>
  createDrawnView(computeViewport({ center: createPosition(eastM), zoom }, FRAME));

function countShapes(layers: readonly MapLayer[]): number {
  return layers.flatMap(({ polygons = [], lines = [], markers = [] }) => [
    ...polygons,
    ...lines,
    ...markers,
  ]).length;
}

test('the budgets of all hazard and traffic layers add up to at most 500 shapes', () => {
  expect(Object.values(SHAPE_BUDGET).reduce((sum, count) => sum + count)).toBeLessThanOrEqual(500);
});

describe('in a crowded world', () => {
  const index = indexHazards(generateCrowdedWorld());

  test.each([6, 9, 11, 13, 16])('the layers stay within their budgets at zoom %d', (zoom) => {
    const view = createView(zoom);
    expect(countShapes(buildAirspaces(index.airspaces, view).layers)).toBeLessThanOrEqual(
      SHAPE_BUDGET.airspaces
    );
    expect(countShapes(buildObstacles(index.obstacles, view).layers)).toBeLessThanOrEqual(
      SHAPE_BUDGET.obstacles
    );
  });

  test('a layer says when it leaves hazards out', () => {
    expect(buildObstacles(index.obstacles, createView(11)).isComplete).toBe(false);
    expect(buildObstacles(index.obstacles, createView(15)).isComplete).toBe(true);
  });
});

test('only what is in view is drawn', () => {
  const index = indexHazards({
    airspaces: [
      createAirspace(),
      createAirspace({ id: 'far', rings: [createSquare(20_000, 0, 1000)] }),
    ],
    obstacles: [createPowerLine(500), createPowerLine(20_000, { id: 'far' })],
  });
  expect(buildAirspaces(index.airspaces, createView(13)).layers[0]?.polygons).toMatchObject([
    { id: 'zone' },
  ]);
  expect(buildObstacles(index.obstacles, createView(13)).layers[0]?.lines).toMatchObject([
    { id: 'line' },
  ]);
});

test('an airspace keeps its shapes when the view moves on', () => {
  const { airspaces } = indexHazards({ airspaces: [createAirspace()] });
  const [before] = buildAirspaces(airspaces, createView(13)).layers;
  const [after] = buildAirspaces(airspaces, createView(13, 2000)).layers;
  expect(after?.polygons).toHaveLength(1);
  expect(after?.polygons?.[0]).toBe(before?.polygons?.[0]);
  expect(after?.lines?.[0]).toBe(before?.lines?.[0]);
});

test('an obstacle is labelled with its height, marked when estimated', () => {
  const { obstacles } = indexHazards({
    obstacles: [createPowerLine(500, { isHeightEstimated: true })],
  });
  expect(buildObstacles(obstacles, createView(13)).layers[0]?.markers).toMatchObject([
    { label: '40 m est.' },
  ]);
});
