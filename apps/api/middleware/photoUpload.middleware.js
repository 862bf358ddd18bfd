import multer from 'multer';
import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '@teeward/rules/photos';
import { invalidField, TooLargeError } from '../lib/errors.js';

const readForm = multer({
  limits: {
    fileSize: MAX_PHOTO_BYTES, files: 1, fields: 1, fieldSize: 100,
  },
}).single('photo');

/** Puts the form's one photo in `req.file`. Whatever multer cannot read is the sender's mistake. */
export default function photoUpload(req, res, next) {
  readForm(req, res, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') next(new TooLargeError(`A photo can be at most ${MAX_PHOTO_MEGABYTES} MB.`));
    else if (error || !req.file) next(invalidField('photo', 'Choose one photo to upload.'));
    else next();
  });
}
