import { useState } from 'react';
import { useController } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { useAuth } from '../../context/AuthContext';
import { uploadPhoto } from '../../services/photosService';

/**
 * Manages the photo array of the form field `name`. An entry is a photo URL or, until its upload
 * succeeds, a key of `uploads`. Such a key fails the `photoUrl` schema, so the form cannot be
 * submitted without a photo that the user added.
 */
export default function usePhotoUploads(form, name) {
  const { api } = useAuth();
  const { field, fieldState } = useController({ control: form.control, name });
  const [uploads, setUploads] = useState({});

  // Uploads finish in any order, so each change starts from the form's latest value.
  const updateEntries = (update) => field.onChange(update(form.getValues(name)));
  const updateUpload = (key, changes) => setUploads((current) => (
    { ...current, [key]: { ...current[key], ...changes } }
  ));

  const startUpload = async (key, photo) => {
    updateUpload(key, { photo, progress: 0, error: null });
    try {
      const url = await uploadPhoto(api, photo, (progress) => updateUpload(key, { progress }));
      updateEntries((entries) => entries.map((entry) => (entry === key ? url : entry)));
    } catch (error) {
      updateUpload(key, { error });
    }
  };

  const addPhotos = (photos) => photos.forEach((photo) => {
    const key = uuid();
    updateEntries((entries) => [...entries, key]);
    startUpload(key, photo);
  });

  const moveEntry = (entry, toIndex) => updateEntries((entries) => {
    const otherEntries = entries.filter((other) => other !== entry);
    return [...otherEntries.slice(0, toIndex), entry, ...otherEntries.slice(toIndex)];
  });

  return {
    entries: field.value,
    uploads,
    validationError: fieldState.error,
    addPhotos,
    moveEntry,
    removeEntry: (entry) => updateEntries((entries) => entries.filter((other) => other !== entry)),
    retryUpload: (key) => startUpload(key, uploads[key].photo),
  };
}
