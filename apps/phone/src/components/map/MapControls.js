import { View } from 'react-native';
import {
  Column, IconButton, makeStyles, radii, Row, spacing, Text,
} from '../../design-system';
import { MAX_ZOOM, MIN_ZOOM } from './camera';
import { getScaleBar } from './projection';

const MAX_SCALE_BAR_WIDTH = 72;

export default function MapControls({ camera, onZoom }) {
  const styles = useStyles();
  const scaleBar = getScaleBar(camera, MAX_SCALE_BAR_WIDTH);
  return (
    <>
      <Column gap="sm" style={styles.zoomButtons}>
        <IconButton boxed icon="add" label="Zoom in" disabled={camera.zoom >= MAX_ZOOM} onPress={() => onZoom(1)} />
        <IconButton boxed icon="remove" label="Zoom out" disabled={camera.zoom <= MIN_ZOOM} onPress={() => onZoom(-1)} />
      </Column>
      <Column style={styles.legend}>
        <Row gap="xs">
          <View style={[styles.scaleBar, { width: scaleBar.width }]} />
          <Text variant="caption" allowFontScaling={false}>{`${scaleBar.km} km`}</Text>
        </Row>
        <Text variant="caption" allowFontScaling={false} style={styles.credit}>Natural Earth · GeoNames</Text>
      </Column>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  zoomButtons: { position: 'absolute', top: spacing.md, right: spacing.md },
  legend: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopRightRadius: radii.sm,
    backgroundColor: colors.background,
    opacity: 0.9,
    pointerEvents: 'none',
  },
  scaleBar: {
    height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text,
  },
  credit: { fontSize: 10 },
}));
