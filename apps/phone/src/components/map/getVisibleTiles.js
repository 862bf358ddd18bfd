import { getWorldSize } from './projection';
import country from './tiles/country.json';
import region from './tiles/region.json';
import world from './tiles/world.json';

const TILESETS = [
  { minZoom: 7.5, ...region },
  { minZoom: 4.5, ...country },
  { minZoom: 0, ...world },
];
const MAX_CACHED_TILES = 32;

const tileCache = new Map();

const parseTown = (record) => {
  const [name, x, y, size] = record.split('|');
  return {
    name, x: Number(x), y: Number(y), size: Number(size),
  };
};

/** Each tile is bundled as a JSON string, so that only recently shown tiles use heap memory. */
const loadTile = (tileset, tileId) => {
  const cacheKey = `${tileset.zoom}/${tileId}`;
  if (!tileCache.has(cacheKey)) {
    if (tileCache.size === MAX_CACHED_TILES) {
      const [oldestKey] = tileCache.keys();
      tileCache.delete(oldestKey);
    }
    const { paths, towns } = JSON.parse(tileset.tiles[tileId]);
    tileCache.set(cacheKey, { paths, towns: towns.split(';').filter(Boolean).map(parseTown) });
  }
  return tileCache.get(cacheKey);
};

const getTileIndexes = (start, end, tileSize) => {
  const firstIndex = Math.floor(start / tileSize);
  const lastIndex = Math.floor(end / tileSize);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_item, offset) => firstIndex + offset);
};

/**
 * Returns the tiles within `overscan` points of `viewport`. `left` and `top` are screen points,
 * and `scale` converts tile units to screen points. Open sea has no tile.
 */
export default function getVisibleTiles(viewport, overscan) {
  const tileset = TILESETS.find(({ minZoom }) => viewport.zoom >= minZoom);
  const columnCount = 2 ** tileset.zoom;
  const worldSize = getWorldSize(viewport.zoom);
  const tileSize = worldSize / columnCount;
  const left = viewport.x * worldSize - viewport.width / 2;
  const top = viewport.y * worldSize - viewport.height / 2;
  const columns = getTileIndexes(left - overscan, left + viewport.width + overscan, tileSize);
  const rows = getTileIndexes(top - overscan, top + viewport.height + overscan, tileSize);

  const tiles = [];
  for (const column of columns) {
    const wrappedColumn = ((column % columnCount) + columnCount) % columnCount;
    for (const row of rows) {
      const tileId = `${wrappedColumn}/${row}`;
      if (tileId in tileset.tiles) {
        tiles.push({
          key: `${column}/${row}`,
          left: column * tileSize - left,
          top: row * tileSize - top,
          scale: tileSize / tileset.extent,
          ...loadTile(tileset, tileId),
        });
      }
    }
  }
  return tiles;
}
