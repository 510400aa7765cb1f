/**
 * Lists text that is clipped, overlaps other text, or wraps inside a word.
 * It runs in the page, so it can use nothing from this module's scope.
 */
export function listTextFaults() {
  const TOLERANCE_PX = 1;
  // A longer word may not fit on one line at all.
  const MAX_UNBROKEN_WORD_LENGTH = 12;

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function isScrollView(element) {
    return ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
  }

  /** One box per line, without the font's empty space above and below the glyphs. */
  function listLineBoxes(node, start, end) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height / 4,
        bottom: bottom - height / 4,
      }));
  }

  function listWords(element) {
    const ancestors = listAncestors(element);
    const scrollView = ancestors.find(isScrollView);
    return [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((node) =>
        [...node.data.matchAll(/[^\s–/-]+/g)].map(({ 0: text, index }) => ({
          text,
          ancestors,
          scrollView,
          boxes: listLineBoxes(node, index, index + text.length),
        })),
      );
  }

  function isClipped({ ancestors, scrollView, boxes }) {
    return ancestors.some((ancestor) => {
      const { display, overflowY } = getComputedStyle(ancestor);
      if (display === 'contents') return false;
      const clipsVertically = overflowY === 'hidden' && !ancestor.contains(scrollView ?? null);
      const bounds = ancestor.getBoundingClientRect();
      return boxes.some(
        (box) =>
          Math.max(bounds.left - box.left, box.right - bounds.right) > TOLERANCE_PX ||
          (clipsVertically && Math.max(bounds.top - box.top, box.bottom - bounds.bottom) > TOLERANCE_PX),
      );
    });
  }

  function areIntersecting(first, second) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return Math.min(width, height) > TOLERANCE_PX;
  }

  function areOverlapping(word, other) {
    if (word === other || word.scrollView !== other.scrollView) return false;
    return word.boxes.some((box) => other.boxes.some((otherBox) => areIntersecting(box, otherBox)));
  }

  const words = [...document.querySelectorAll('#root *')]
    .filter((element) => element.checkVisibility())
    .flatMap(listWords);
  if (words.length === 0) return ['The page has no visible text'];

  return words.flatMap((word) => {
    if (isClipped(word)) return `"${word.text}" is clipped or overflows its container`;
    const overlappedWord = words.find((other) => areOverlapping(word, other));
    if (overlappedWord) return `"${word.text}" overlaps "${overlappedWord.text}"`;
    const isBroken = word.boxes.length > 1 && word.text.length <= MAX_UNBROKEN_WORD_LENGTH;
    return isBroken ? `"${word.text}" is broken across lines` : [];
  });
}
