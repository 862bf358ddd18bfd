import { PHOTO_URL_PATTERN } from '@teeward/rules/photos';
import { photoUploadSchema } from '@teeward/rules/photoSchemas';
import { NotFoundError } from '../lib/errors.js';
import { parse } from '../lib/parse.js';
import { storedPathOf } from '../services/photos/photoFiles.js';
import uploadPhoto from '../services/photos/photos.upload.service.js';

const FILE_HEADERS = {
  // Private, so that no shared cache goes on serving a photo after its owner has deleted it.
  'Cache-Control': 'private, max-age=31536000, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export const handleUpload = async (req, res) => {
  const { id } = parse(photoUploadSchema, req.body);
  const photo = await uploadPhoto(req.ctx, req.viewer.id, req.file.buffer, id);
  res.status(201).json({ success: true, photo });
};

export const file = (req, res, next) => {
  const url = `/photos/${req.params.file}`;
  if (!PHOTO_URL_PATTERN.test(url.replace('-thumb.', '.'))) throw new NotFoundError('photo');
  const options = { root: req.ctx.config.photoDir, headers: FILE_HEADERS, acceptRanges: false };
  res.sendFile(storedPathOf(url), options, (error) => {
    // A phone that scrolls on drops its requests, which is no fault.
    if (!error || req.socket.destroyed) return;
    next(error.status === 404 ? new NotFoundError('photo') : error);
  });
};
