import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import useExternalApps from '../../hooks/useExternalApps';
import MenuSheet from '../layout/MenuSheet';

const SOURCE_LABELS = { camera: 'camera', library: 'photo library' };

/** Offers the camera and the library, then calls `onPicked` with at most `limit` photos. */
export default function PhotoSourceSheet({
  limit = 1, onPicked, extraItems = [], ...props
}) {
  const { photoPicker } = useDevice();
  const { openSettings } = useExternalApps();
  const showToast = useToast();

  const pickPhotos = async (source) => {
    const { status, photos } = await photoPicker.pick({ source, limit });
    if (status === 'picked') onPicked(photos.slice(0, limit));
    if (status === 'unavailable') showToast(`The ${SOURCE_LABELS[source]} isn't available.`, { isError: true });
    if (status === 'denied') {
      const action = { title: 'Settings', onPress: openSettings };
      showToast(`Teeward isn't allowed to use your ${SOURCE_LABELS[source]}.`, { isError: true, action });
    }
  };

  return (
    <MenuSheet
      title={limit === 1 ? 'Add a photo' : 'Add photos'}
      items={[
        { icon: 'camera-outline', title: 'Take a photo', onPress: () => pickPhotos('camera') },
        { icon: 'images-outline', title: 'Choose from library', onPress: () => pickPhotos('library') },
        ...extraItems,
      ]}
      {...props}
    />
  );
}
