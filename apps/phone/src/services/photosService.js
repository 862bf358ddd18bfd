import { MINUTE } from '@teeward/rules/time';

/** Returns the uploaded photo's URL. `onProgress` receives a fraction from 0 to 1. */
export const uploadPhoto = async (api, pickedPhoto, onProgress) => {
  const form = new FormData();
  form.append('photo', pickedPhoto.file);
  const { photo } = await api.post('/photos', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 2 * MINUTE,
    onUploadProgress: ({ progress }) => onProgress?.(Math.min(1, progress ?? 0)),
  });
  return photo.url;
};
