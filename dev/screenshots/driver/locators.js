import { BIDI_MARK, escapeRegExp } from '../../testing/textPatterns.js';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link', 'menuitem'];

// Inactive tabs stay in the document, and an open dialog covers everything outside it.
const REACHABLE_SELECTOR =
  ':not([aria-hidden="true"] *):is([role="dialog"] *, :not(body:has([role="dialog"]) *))';

/** Returns a pattern that matches exactly `name`, ignoring direction marks. A RegExp is kept. */
function createNamePattern(name) {
  if (name instanceof RegExp) {
    return name;
  }
  const characters = [...name.replace(new RegExp(BIDI_MARK, 'g'), '')].map((character) =>
    /\s/.test(character) ? '\\s+' : escapeRegExp(character),
  );
  return new RegExp(['^\\s*', ...characters, '\\s*$'].join(`${BIDI_MARK}*`));
}

function keepReachable(page, locator) {
  return locator.and(page.locator(REACHABLE_SELECTOR)).filter({ visible: true });
}

/** Locates the controls whose accessible name or visible text is `name`. */
export function locateControls(page, name) {
  const pattern = createNamePattern(name);
  const controls = page.locator(CONTROL_ROLES.map((role) => `[role="${role}"]`).join());
  return keepReachable(
    page,
    controls.and(page.getByLabel(pattern)).or(controls.filter({ has: page.getByText(pattern) })),
  );
}

/** Locates every element whose label, placeholder or text is `name`. */
export function locateElements(page, name) {
  const pattern = createNamePattern(name);
  return keepReachable(
    page,
    page.getByLabel(pattern).or(page.getByPlaceholder(pattern)).or(page.getByText(pattern)),
  );
}

/** Locates the text fields whose label or placeholder is `name`. */
export function locateFields(page, name) {
  return locateElements(page, name).and(page.locator('input, textarea'));
}
