import sql from 'sql-template-tag';
import { ConflictError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import notify from '../notifications/notify.js';
import setFlags from '../people/profile.setFlags.service.js';
import { APPLICATION_COLUMNS } from './applications.js';

const APPLY_AGAIN = 'You can apply again from your profile.';

const NOTICES = {
  instructor: {
    approved: { title: "You're a verified instructor", body: 'Open the Instructor Studio to publish your first lesson.' },
    rejected: { title: "Your instructor application wasn't approved", body: APPLY_AGAIN },
  },
  shop: {
    approved: { title: 'Your pro shop is verified', body: "Your listings now carry your shop's name and can have more than one in stock." },
    rejected: { title: "Your pro shop application wasn't approved", body: APPLY_AGAIN },
  },
};

/** Records the admin's decision and returns the row. `state` is 'approved' or 'rejected'. */
export default function decideApplication(ctx, applicationId, { state, note = null }) {
  return inTransaction(ctx, async (tx) => {
    const application = await tx.db.row(sql`
      UPDATE applications SET state = ${state}, decision_note = ${note}, decided_at = ${tx.clock.now()}
      WHERE id = ${applicationId} AND state = 'pending' RETURNING ${APPLICATION_COLUMNS}`);
    if (!application) throw new ConflictError('wrong_state', 'That application is no longer waiting for a decision.');

    const { userId, role, shopName } = application;
    if (state === 'approved') {
      await setFlags(tx, userId, role === 'shop' ? { isShop: true, shopName } : { isInstructor: true });
    }
    const { title, body } = NOTICES[role][state];
    await notify(tx, [userId], { kind: 'account', title, body: note ? `${note}\n${body}` : body });
    return application;
  });
}
