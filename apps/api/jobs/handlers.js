import sendRefund from '../services/payments/payments.sendRefund.service.js';
import { removePhotoFiles } from '../services/photos/photoFiles.js';

/** Each queue, and what working one of its jobs means. */
export default {
  mail: async (ctx, mail) => ctx.mailer.send(mail),
  refund: (ctx, { paymentId }) => sendRefund(ctx, paymentId),
  photoRemoval: (ctx, { photoId }) => removePhotoFiles(ctx, photoId),
};
