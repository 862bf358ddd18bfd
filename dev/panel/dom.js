const dateTimeFormat = new Intl.DateTimeFormat('en-US', {
  weekday: 'short', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit',
});

export const formatDateTime = (instant) => dateTimeFormat.format(new Date(instant));

export const getElement = (id) => document.getElementById(id);

/** Leaves unchanged text alone, so that polling does not clear a selection. */
export const setText = (id, text) => {
  if (getElement(id).textContent !== text) getElement(id).textContent = text;
};

/** Clones the template `id` and sets each `data-field` element's text from `fields`. */
export const renderTemplate = (id, fields) => {
  const element = getElement(id).content.firstElementChild.cloneNode(true);
  element.querySelectorAll('[data-field]').forEach((slot) => slot.append(fields[slot.dataset.field]));
  return element;
};

/** Runs `task`, and shows its error message, or nothing on success, in the element `id`. */
export const reportErrors = (id, task) => task().then(
  () => setText(id, ''),
  (error) => setText(id, error.message),
);
