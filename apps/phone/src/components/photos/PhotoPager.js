import { useRef, useState } from 'react';
import {
  FlatList, Pressable, StyleSheet, View,
} from 'react-native';
import {
  IconButton, palettes, Photo, radii, spacing, Tag,
} from '../../design-system';

/** A horizontal pager for `urls`, with previous and next buttons. */
export default function PhotoPager({
  urls, width, height, initialIndex = 0, resizeMode = 'cover', onPress,
}) {
  const listRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const scrollToPhoto = (index) => listRef.current.scrollToIndex({ index });
  const updateIndex = ({ nativeEvent }) => {
    setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width));
  };

  const renderPhoto = ({ item, index }) => {
    const label = `Photo ${index + 1} of ${urls.length}`;
    // The cached thumbnail is visible until the full photo loads over it.
    const photo = (
      <View style={{ width, height }}>
        <Photo url={item} resizeMode={resizeMode} style={styles.layer} />
        <Photo full url={item} label={label} resizeMode={resizeMode} style={styles.layer} />
      </View>
    );
    return onPress
      ? <Pressable role="button" aria-label={label} onPress={() => onPress(index)}>{photo}</Pressable>
      : photo;
  };

  return (
    <View style={{ width, height }}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        data={urls}
        keyExtractor={(url) => url}
        renderItem={renderPhoto}
        initialScrollIndex={initialIndex}
        getItemLayout={(_urls, index) => ({ length: width, offset: width * index, index })}
        onScroll={updateIndex}
      />
      {currentIndex > 0 && (
        <IconButton icon="chevron-back" color="onPhoto" label="Previous photo" style={[styles.arrow, styles.left]} onPress={() => scrollToPhoto(currentIndex - 1)} />
      )}
      {currentIndex < urls.length - 1 && (
        <IconButton icon="chevron-forward" color="onPhoto" label="Next photo" style={[styles.arrow, styles.right]} onPress={() => scrollToPhoto(currentIndex + 1)} />
      )}
      {urls.length > 1 && <Tag tone="neutral" title={`${currentIndex + 1} of ${urls.length}`} style={styles.count} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute', width: '100%', height: '100%', backgroundColor: 'transparent',
  },
  arrow: {
    position: 'absolute', top: '50%', marginTop: -22, borderRadius: radii.round, backgroundColor: palettes.dark.scrim,
  },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
  count: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
