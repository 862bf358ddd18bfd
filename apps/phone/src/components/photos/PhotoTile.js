import { Image, StyleSheet, View } from 'react-native';
import {
  Icon, makeStyles, Photo, radii, spacing, Text, Touchable,
} from '../../design-system';

const describeUpload = ({ error, progress }) => (
  error ? 'upload failed' : `${Math.round(progress * 100)}% uploaded`
);

/** The photo at `url` or, while `upload` is set, its local file with the progress or failure. */
export default function PhotoTile({
  url, upload, label, isCover, onPress,
}) {
  const styles = useStyles();
  if (!upload) {
    return (
      <Touchable label={isCover ? `${label}, cover` : label} style={styles.tile} onPress={onPress}>
        <Photo url={url} style={styles.image} />
        {isCover && (
          <Text variant="tag" color="onFlag" center maxFontSizeMultiplier={1.2} style={styles.cover}>Cover</Text>
        )}
      </Touchable>
    );
  }
  return (
    <Touchable label={`${label}, ${describeUpload(upload)}`} style={styles.tile} onPress={onPress}>
      <Image source={{ uri: upload.photo.uri }} style={styles.image} />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        {upload.error ? <Icon name="alert-circle" size={28} color="onPhoto" /> : (
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${upload.progress * 100}%` }]} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.md },
  image: { width: '100%', height: '100%' },
  cover: {
    position: 'absolute', left: 0, right: 0, bottom: 0, paddingVertical: 1, backgroundColor: colors.flag,
  },
  overlay: {
    alignItems: 'center', justifyContent: 'center', padding: spacing.sm, backgroundColor: colors.scrim,
  },
  track: {
    alignSelf: 'stretch', overflow: 'hidden', borderRadius: radii.round, backgroundColor: colors.fieldLine,
  },
  bar: { height: spacing.xs, backgroundColor: colors.onPhoto },
}));
