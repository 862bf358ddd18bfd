import { getJson } from './devApi.js';
import { formatDateTime, getElement, renderTemplate } from './dom.js';

const renderedIds = new Set();

const renderMail = (mail) => renderTemplate('mail-template', {
  ...mail,
  sentAt: formatDateTime(mail.sentAt),
  text: [mail.text, ...mail.attachments.map(({ filename }) => `Attachment: ${filename}`)].join('\n\n'),
});

/** Prepends the mails that are not rendered yet, and expands the newest. */
export default async function refreshInbox() {
  const { mails } = await getJson('/dev/mail');
  const newMails = mails.filter(({ id }) => !renderedIds.has(id));
  if (newMails.length === 0) return;

  newMails.forEach(({ id }) => renderedIds.add(id));
  const list = getElement('mails');
  list.prepend(...newMails.map(renderMail));
  list.firstElementChild.open = true;
}
