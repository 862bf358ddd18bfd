import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

// In drawing order. `fill` and `stroke` are palette keys, and `strokeWidth` is in screen points.
const LAYERS = [
  { name: 'land', fill: 'mapLand' },
  { name: 'urban', fill: 'mapUrban' },
  { name: 'rivers', stroke: 'mapWater', strokeWidth: 2 },
  { name: 'lakes', fill: 'mapWater' },
  { name: 'states', stroke: 'fieldLine', strokeWidth: 0.6 },
  { name: 'countries', stroke: 'fieldLine', strokeWidth: 1.2 },
  { name: 'roads', stroke: 'mapRoad', strokeWidth: 1.5 },
  { name: 'highways', stroke: 'mapHighway', strokeWidth: 2 },
];

function TileLayer({ tiles, size, overscan }) {
  const { colors } = useTheme();
  const width = size.width + 2 * overscan;
  const height = size.height + 2 * overscan;
  return (
    <Svg width={width} height={height} style={{ position: 'absolute', left: -overscan, top: -overscan }}>
      <Rect width={width} height={height} fill={colors.mapWater} />
      {LAYERS.map((layer) => tiles.filter((tile) => tile.paths[layer.name]).map((tile) => (
        <Path
          key={`${layer.name}/${tile.key}`}
          d={tile.paths[layer.name]}
          transform={`translate(${tile.left + overscan} ${tile.top + overscan}) scale(${tile.scale})`}
          fill={colors[layer.fill] ?? 'none'}
          stroke={colors[layer.stroke] ?? 'none'}
          strokeWidth={(layer.strokeWidth ?? 0) / tile.scale}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )))}
    </Svg>
  );
}

export default memo(TileLayer);
