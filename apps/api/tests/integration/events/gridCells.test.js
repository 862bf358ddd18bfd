import fc from 'fast-check';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { distanceKm } from '@teeward/rules/golfers/distance';
import getGridCells from '../../../services/places/gridCells.js';
import createEventHelpers from '../../support/events.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const { createEvent } = createEventHelpers(api);

const arbitraryDegrees = (max) => fc.integer({ min: -max * 100, max: max * 100 })
  .map((hundredths) => hundredths / 100);
const arbitraryPoint = (maxLat, maxLng) => (
  fc.record({ lat: arbitraryDegrees(maxLat), lng: arbitraryDegrees(maxLng) })
);
const wrapLongitude = (lng) => ((lng + 540) % 360) - 180;

describe('grid cells', () => {
  it('should cover every point within the radius with its stored cell and its bounds', async () => {
    const expectCellCovered = async (center, offset) => {
      const point = { lat: center.lat + offset.lat, lng: wrapLongitude(center.lng + offset.lng) };
      fc.pre(Math.abs(point.lat) <= 90 && distanceKm(center, point) <= 100);
      const { cell } = await api.db.row(sql`SELECT to_grid_cell(${point.lat}, ${point.lng}) AS cell`);

      expect(getGridCells(center, 100).some((gridCell) => gridCell.id === cell
        && gridCell.south <= point.lat && point.lat <= gridCell.north
        && gridCell.west <= point.lng && point.lng <= gridCell.east)).toBe(true);
    };

    await fc.assert(
      fc.asyncProperty(arbitraryPoint(90, 180), arbitraryPoint(1, 3), expectCellCovered),
      { seed: 1, numRuns: 500 },
    );
  });

  it('should merge events from both sides of the antimeridian and the equator by start time', async () => {
    const points = [[0.1, 179.9], [-0.1, -179.9], [0.1, -179.9], [-0.1, 179.9], [0.1, 179.9]];
    const expectedIds = [];
    for (const [index, [lat, lng]] of points.entries()) {
      expectedIds.push((await createEvent({ lat, lng, startsAt: `2030-06-0${index + 1}T08:00:00Z` })).id);
    }

    const { body } = await (await api.golfer()).get('/events', { lat: 0, lng: 180 }).expect(200);

    expect(body.events.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('should find an event across the pole', async () => {
    const event = await createEvent({ lat: 89.95, lng: 170 });

    const { body } = await (await api.golfer()).get('/events', { lat: 89.95, lng: -10 }).expect(200);

    expect(body.events.map(({ id }) => id)).toEqual([event.id]);
  });
});
