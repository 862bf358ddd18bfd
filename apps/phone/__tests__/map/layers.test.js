import clusterPins from '../../src/components/map/clusterPins';
import getVisibleTiles from '../../src/components/map/getVisibleTiles';
import layoutLabels from '../../src/components/map/layoutLabels';
import { toWorldPoint } from '../../src/components/map/projection';

const PHOENIX = { lat: 33.44838, lng: -112.07404 };

const createViewport = (center, zoom) => ({
  ...toWorldPoint(center), zoom, width: 400, height: 600,
});

const getLabels = (viewport, markers = []) => (
  layoutLabels(getVisibleTiles(viewport, 0), markers, viewport, 0)
);

const getLabelNames = (viewport, markers) => getLabels(viewport, markers).map(({ name }) => name);

describe('clusterPins', () => {
  const pins = [{ id: 'west', lat: 33.5, lng: -111.95 }, { id: 'east', lat: 33.5, lng: -111.9 }];
  const getClusterIds = (zoom) => clusterPins(pins, createViewport(pins[0], zoom))
    .map((marker) => marker.pins.map(({ id }) => id));

  it('should merge pins whose markers would overlap', () => {
    expect(getClusterIds(9)).toEqual([['west', 'east']]);
  });

  it('should separate the same pins at a higher zoom', () => {
    expect(getClusterIds(11)).toEqual([['west'], ['east']]);
  });

  it('should position a merged marker on its first pin', () => {
    expect(clusterPins(pins, createViewport(pins[0], 9))).toMatchObject([{ x: 200, y: 300 }]);
  });
});

describe('getVisibleTiles', () => {
  it('should return the region tile, with roads, when zoomed in', () => {
    expect(getVisibleTiles(createViewport({ lat: 34, lng: -110 }, 9), 0))
      .toMatchObject([{ key: '12/25', scale: 0.5, paths: { roads: expect.stringMatching(/^M/) } }]);
  });

  it('should include a neighbouring tile that is only within the overscan', () => {
    const viewport = createViewport({ lat: 34, lng: -111.8 }, 9);
    expect(getVisibleTiles(viewport, 0).map(({ key }) => key)).toEqual(['12/25']);
    expect(getVisibleTiles(viewport, 100).map(({ key }) => key)).toEqual(['11/25', '12/25']);
  });

  it('should return no tile for open sea', () => {
    expect(getVisibleTiles(createViewport({ lat: -45, lng: -125 }, 9), 0)).toEqual([]);
  });

  it('should continue across the antimeridian', () => {
    const tiles = getVisibleTiles(createViewport({ lat: -18, lng: 179.9 }, 9), 0);
    expect(tiles.map(({ key }) => key)).toEqual(['63/35', '64/35']);
  });
});

describe('layoutLabels', () => {
  it('should centre a label on its town', () => {
    const label = getLabels(createViewport(PHOENIX, 9)).find(({ name }) => name === 'Phoenix');
    expect(label.left + label.width / 2).toBeCloseTo(200, 0);
  });

  it('should label only the larger of two towns that are too close', () => {
    const names = getLabelNames(createViewport(PHOENIX, 7.5));
    expect(names).toContain('Phoenix');
    expect(names).not.toContain('Scottsdale');
  });

  it('should label the smaller town at a higher zoom', () => {
    expect(getLabelNames(createViewport(PHOENIX, 10))).toContain('Scottsdale');
  });

  it('should omit a label that a marker would cover', () => {
    expect(getLabelNames(createViewport(PHOENIX, 9), [{ x: 200, y: 330 }])).not.toContain('Phoenix');
  });

  it('should keep the label of a town with a marker at its centre', () => {
    expect(getLabelNames(createViewport(PHOENIX, 9), [{ x: 200, y: 300 }])).toContain('Phoenix');
  });

  it('should keep accents in names', () => {
    expect(getLabelNames(createViewport({ lat: 36.72, lng: -4.42 }, 9))).toContain('Málaga');
  });
});
