import { raw } from 'sql-template-tag';

export const APPLICATION_COLUMNS = raw(`
  id, user_id, role, shop_name, details, state, decision_note, decided_at, created_at`);
