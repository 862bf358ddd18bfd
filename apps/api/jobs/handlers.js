import sendRefund from '../services/payments/payments.sendRefund.service.js';
import { removePhotoFiles } from '../services/photos/photoFiles.js';

const sendMail = async (ctx, mail) => {
  const isAccepted = await ctx.mailer.send(mail);
  if (!isAccepted) ctx.log.warn('mail discarded because its recipient does not exist');
};

/** The job handler of each queue. */
export default {
  mail: sendMail,
  refund: (ctx, { paymentId }) => sendRefund(ctx, paymentId),
  photoRemoval: (ctx, { photoId }) => removePhotoFiles(ctx, photoId),
};
