// A name is a whole accessible name, or a regular expression for part of one.

/** Returns the button with this name. */
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Returns the text field with this label. */
export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Returns the heading with this text. */
export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Clicks the button with this name. */
export const pressButton = (page, name) => getButton(page, name).click();
