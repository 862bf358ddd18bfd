import { confirmPassword } from '../auth/passwords.js';
import eraseAccount from './account.erase.service.js';

export default async function deleteOwnAccount(ctx, viewer, { password }) {
  await confirmPassword(ctx, viewer.id, password);
  await eraseAccount(ctx, viewer.id);
}
