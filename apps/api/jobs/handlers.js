import sendRefund from '../services/payments/payments.sendRefund.service.js';
import { removePhotoFiles } from '../services/photos/photoFiles.js';

// Enhanced status codes 5.1.1 to 5.1.3 (RFC 3463). Other refusals can be misconfiguration.
const INVALID_RECIPIENT = /^5\d\d[ -]5\.1\.[1-3]\b/;

const sendMail = async (ctx, mail) => {
  try {
    await ctx.mailer.send(mail);
  } catch (error) {
    if (!INVALID_RECIPIENT.test(error.response)) throw error;
    ctx.log.warn('mail discarded because its recipient does not exist');
  }
};

/** The job handler of each queue. */
export default {
  mail: sendMail,
  refund: (ctx, { paymentId }) => sendRefund(ctx, paymentId),
  photoRemoval: (ctx, { photoId }) => removePhotoFiles(ctx, photoId),
};
