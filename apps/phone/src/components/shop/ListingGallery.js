import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { radii, spacing } from '../../design-system';
import PhotoPager from '../photos/PhotoPager';
import PhotoViewer from '../photos/PhotoViewer';

const ASPECT_RATIO = 1.15;

export default function ListingGallery({ photos }) {
  const width = useSafeAreaFrame().width - 2 * spacing.lg;
  const [viewerIndex, setViewerIndex] = useState(null);
  if (photos.length === 0) return null;

  const height = width / ASPECT_RATIO;
  const closeViewer = () => setViewerIndex(null);
  return (
    <View style={styles.frame}>
      <PhotoPager urls={photos} width={width} height={height} onPress={setViewerIndex} />
      {viewerIndex !== null && (
        <PhotoViewer urls={photos} initialIndex={viewerIndex} onClose={closeViewer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.lg },
});
