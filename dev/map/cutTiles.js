import { writeFile } from 'node:fs/promises';
import GeoJSONVT from 'geojson-vt';
import readCityList from '../../apps/api/services/places/cityList.js';
import readFeatures from './naturalEarth.js';

const OUTPUT_DIRECTORY = new URL('../../apps/phone/src/components/map/tiles/', import.meta.url);
const TILE_EXTENT = 4096;
const POLYGON_TYPE = 3;

// `maxRanks` is the highest Natural Earth rank kept per layer; an unlisted layer is kept whole.
// Only the largest town is kept in each cell of `townCellSize` tile units: no second label fits.
const TILESETS = [
  {
    name: 'world',
    zoom: 1,
    tolerance: 3,
    townCellSize: 64,
    maxRanks: {
      lakes: 2, rivers: 2, urban: -1, highways: -1, roads: -1,
    },
  },
  {
    name: 'country',
    zoom: 4,
    tolerance: 6,
    townCellSize: 128,
    maxRanks: {
      lakes: 7, rivers: 7, urban: 6, highways: 7, roads: 4,
    },
  },
  {
    name: 'region', zoom: 6, tolerance: 3, townCellSize: 64, maxRanks: {},
  },
];

/** Returns SVG path data in relative coordinates, which are shorter than absolute ones. */
const toSvgPath = ({ type, geometry }) => geometry.map((points) => {
  const deltas = points.slice(1)
    .map(([x, y], index) => `${x - points[index][0]} ${y - points[index][1]}`)
    .filter((delta) => delta !== '0 0');
  if (deltas.length === 0) return '';
  const closeCommand = type === POLYGON_TYPE ? 'z' : '';
  return `M${points[0].join(' ')}l${deltas.join(' ')}${closeCommand}`.replaceAll(' -', '-');
}).join('');

/** Returns GeoJSON points in descending order of population. */
const readTowns = async () => {
  const {
    names, lats, lngs, populations, districts,
  } = await readCityList();
  return [...names.keys()]
    .filter((id) => !districts.has(id))
    .sort((first, second) => populations[second] - populations[first])
    .map((id) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lngs[id], lats[id]] },
      properties: {
        layer: 'towns', rank: 0, name: names[id], size: Math.round(10 * Math.log10(populations[id])),
      },
    }));
};

// Hermes stores a string as UTF-16 unless all of it is ASCII.
const escapeNonAscii = (json) => json
  .replace(/[^ -~]/g, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);

const serializeTile = (features, { townCellSize }) => {
  const paths = {};
  const townsByCell = new Map();
  for (const feature of features) {
    const { layer, name, size } = feature.tags;
    if (layer === 'towns') {
      const [point] = feature.geometry;
      const cell = point.map((units) => Math.floor(units / townCellSize)).join('/');
      const isInTile = point.every((units) => units >= 0 && units < TILE_EXTENT);
      if (isInTile && !townsByCell.has(cell)) townsByCell.set(cell, [name, ...point, size].join('|'));
    } else {
      paths[layer] = (paths[layer] ?? '') + toSvgPath(feature);
    }
  }
  return escapeNonAscii(JSON.stringify({ paths, towns: [...townsByCell.values()].join(';') }));
};

const cutTileset = (features, tileset) => {
  const { zoom, tolerance, maxRanks } = tileset;
  const includedFeatures = features
    .filter(({ properties: { layer, rank } }) => rank <= (maxRanks[layer] ?? Infinity));
  const tileIndex = new GeoJSONVT({ type: 'FeatureCollection', features: includedFeatures }, {
    extent: TILE_EXTENT, tolerance, buffer: 16, maxZoom: zoom + 1,
  });
  const tiles = {};
  for (let column = 0; column < 2 ** zoom; column += 1) {
    for (let row = 0; row < 2 ** zoom; row += 1) {
      const tile = tileIndex.getTile(zoom, column, row);
      if (tile?.features.length) tiles[`${column}/${row}`] = serializeTile(tile.features, tileset);
    }
  }
  return { zoom, extent: TILE_EXTENT, tiles };
};

const [inputDirectory] = process.argv.slice(2);
if (!inputDirectory) {
  console.error('Usage: node dev/map/cutTiles.js <Natural Earth directory with cultural/ and physical/>');
  process.exit(1);
}

const features = [...await readFeatures(inputDirectory), ...await readTowns()];
for (const tileset of TILESETS) {
  const json = `${JSON.stringify(cutTileset(features, tileset), null, 1)}\n`;
  await writeFile(new URL(`${tileset.name}.json`, OUTPUT_DIRECTORY), json);
  console.log(`${tileset.name}.json: ${(json.length / 1e6).toFixed(1)} MB`);
}
