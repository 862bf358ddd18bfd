import { optionalNoteSchema, requiredNoteSchema } from '@teeward/rules/admin/schemas';
import { NotFoundError } from '../lib/errors.js';
import failureReply from '../lib/failureReply.js';
import { parse, parseId } from '../lib/parse.js';
import { inTransaction } from '../lib/transaction.js';
import { logAdminAction } from '../services/admin/actionLog.js';
import renderPage from './renderPage.js';

const loadActionPage = async (action, req) => {
  const target = await action.findTarget(req.ctx, parseId(req.params.id));
  if (!target) throw new NotFoundError();
  const returnPath = req.query.from === 'reports' ? '/admin/reports' : `/admin/${action.resource}`;
  return {
    ...action.getText(target), action, target, returnPath,
  };
};

/** Returns the id of the log entry. */
const executeAction = (req, { action, target, summary }) => {
  const noteSchema = action.note?.isRequired ? requiredNoteSchema : optionalNoteSchema;
  const { note } = parse(noteSchema, req.body);
  return inTransaction(req.ctx, async (tx) => {
    await action.execute(tx, target, note);
    return logAdminAction(tx, {
      adminId: req.admin.id,
      action: `${action.resource}.${action.name}`,
      targetId: target.id,
      userId: target.userId,
      summary,
      note,
    });
  });
};

export const createConfirmationHandler = (action) => async (req, res) => {
  renderPage(res, 'confirm', await loadActionPage(action, req));
};

export const createActionHandler = (action) => async (req, res) => {
  const page = await loadActionPage(action, req);
  try {
    const logEntryId = await executeAction(req, page);
    res.redirect(303, `${page.returnPath}?done=${logEntryId}`);
  } catch (error) {
    const { status, body } = failureReply(error, req.ctx.log);
    renderPage(res.status(status), 'confirm', { ...page, errorMessage: body.message, note: req.body.note });
  }
};
