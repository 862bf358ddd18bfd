import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Photo, radii, Touchable } from '../../design-system';
import PhotoViewer from '../photos/PhotoViewer';

/** Shows the local `photo` of an outbox entry, or the uploaded `imageUrl` of a stored message. */
export default function MessagePhoto({ message: { imageUrl, photo } }) {
  const [isViewing, setIsViewing] = useState(false);
  if (photo) return <Image accessible aria-label="Unsent photo" source={{ uri: photo.uri }} style={styles.photo} />;
  return (
    <>
      <Touchable label="Open photo" onPress={() => setIsViewing(true)}>
        <Photo url={imageUrl} style={styles.photo} />
      </Touchable>
      {isViewing && <PhotoViewer urls={[imageUrl]} onClose={() => setIsViewing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 216, height: 216, borderRadius: radii.lg },
});
