/**
 * A browser scrolls an `overflow: hidden` view to reveal a focused field, for example in a sheet
 * that is still sliding in. On a phone such a view only clips, so this undoes the scroll.
 */
export function preventClippedScroll() {
  function handleScroll({ target }) {
    const element = target === document ? document.scrollingElement : target;
    if (getComputedStyle(element).overflow === 'hidden') {
      element.scrollTo(0, 0);
    }
  }
  document.addEventListener('scroll', handleScroll, { capture: true });
}
