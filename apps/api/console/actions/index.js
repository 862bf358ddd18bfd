import contentActions from './content.js';
import moneyActions from './money.js';
import peopleActions from './people.js';

/**
 * An action at `/admin/<resource>/:id/<name>`. GET asks for confirmation; POST runs and logs it.
 *
 * @typedef {object} AdminAction
 * @property {string} resource
 * @property {string} name
 * @property {Function} findTarget `(ctx, id)` returns the row, with the affected user as `userId`
 * @property {Function} getText `(target)` returns `{ title, consequence, button, summary }`
 * @property {Function} execute `(tx, target, note)`
 * @property {{ label: string, isRequired: boolean }} [note] adds a text field to the form
 * @property {boolean} [isDestructive] shows the button in the danger colour
 */
export default [...peopleActions, ...contentActions, ...moneyActions];
