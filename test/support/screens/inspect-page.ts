/** Runs in the page, so it uses nothing from outside its body. Returns the defects and the texts of the top layer. */
export function inspectPage() {
  const MIN_TARGET_SIZE = 48;
  const MIN_SCROLL_HEIGHT = 160;
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

  const defects = new Set<string>();
  const layer =
    [...document.querySelectorAll('[aria-modal], [data-testid=fake-call]')].at(-1) ?? document.body;
  const elements = [...layer.querySelectorAll('*')].filter(
    (element) => !element.closest('[aria-hidden=true], svg') && element.checkVisibility(),
  );
  const controls = elements.filter((element) => element.matches(CONTROL_SELECTOR));
  const textNodes = elements
    .filter((element) => !element.matches('textarea'))
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim() !== '');
  const isScrollable = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const scrollViews = elements.filter(
    (element) =>
      !element.matches('textarea') &&
      element.scrollHeight > element.clientHeight &&
      isScrollable(element, 'Y'),
  );

  const getLabel = (node) => (node.ariaLabel ?? node.textContent).replaceAll('\u00AD', '').trim();
  const addDefect = (kind, node) => defects.add(`${kind}: "${getLabel(node).slice(0, 50)}"`);

  function listLineBoxes(node, start = 0, end = node.data.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** Words, because a line's box includes the space that hangs past its end. */
  function listWordBoxes(node) {
    return [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) =>
      listLineBoxes(node, index, index + word.length),
    );
  }

  function isClipped(node, boxes, axis, [start, end]) {
    for (let parent = node.parentElement; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      // A line clamp shortens the preview of a user's own text on purpose.
      if (isScrollable(parent, axis) || style.webkitLineClamp !== 'none') return false;
      const isFrame = style[`overflow${axis}`] !== 'visible' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const frame = isFrame && parent.getBoundingClientRect();
      if (
        frame &&
        boxes.some((box) => box[start] < frame[start] - TOLERANCE || box[end] > frame[end] + TOLERANCE)
      )
        return true;
    }
    return false;
  }

  for (const node of textNodes) {
    const boxes = listWordBoxes(node);
    if (isClipped(node, boxes, 'X', ['left', 'right']) || isClipped(node, boxes, 'Y', ['top', 'bottom']))
      addDefect('clipped text', node);
    const textWithoutUrls = node.data.replace(/\S+[/@.][a-z]\S+/g, (url) => ' '.repeat(url.length));
    for (const { 0: word, index } of textWithoutUrls.matchAll(/[\p{L}\d]{3,}/gu)) {
      // Chromium counts a preceding soft hyphen's box as part of the first letter.
      const lineTops = listLineBoxes(node, index + 1, index + word.length).map(({ top }) => top);
      if (new Set(lineTops).size > 1) defects.add(`broken word: "${word}"`);
    }
  }

  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) addDefect('small target', control);
    if (getLabel(control) === '') defects.add(`no label: ${control.outerHTML.slice(0, 80)}`);
  }
  for (const element of elements) {
    const isPressable = element.tabIndex === 0 && getComputedStyle(element).cursor === 'pointer';
    if (isPressable && !controls.includes(element)) addDefect('no role', element);
  }
  for (const scrollView of scrollViews) {
    if (scrollView.clientHeight < MIN_SCROLL_HEIGHT) addDefect('no room to scroll', scrollView);
  }

  function inspectSosButton(button) {
    const frame = button.getBoundingClientRect();
    const centreElement = document.elementFromPoint(frame.x + frame.width / 2, frame.y + frame.height / 2);
    if (!button.contains(centreElement)) defects.add('SOS is covered');

    function isUnderButton(element, box) {
      const [left, right] = [Math.max(box.left, frame.left), Math.min(box.right, frame.right)];
      const [top, bottom] = [Math.max(box.top, frame.top), Math.min(box.bottom, frame.bottom)];
      if (right - left < TOLERANCE || bottom - top < TOLERANCE) return false;
      const stack = document.elementsFromPoint((left + right) / 2, (top + bottom) / 2);
      return element.contains(stack.find((candidate) => !button.contains(candidate)));
    }

    const scrollOffsets = scrollViews.map(({ scrollTop }) => scrollTop);
    for (const scrollView of scrollViews) scrollView.scrollTop = scrollView.scrollHeight;
    for (const control of controls)
      if (isUnderButton(control, control.getBoundingClientRect())) addDefect('under SOS', control);
    for (const node of textNodes)
      if (listLineBoxes(node).some((box) => isUnderButton(node.parentElement, box)))
        addDefect('under SOS', node);
    scrollViews.forEach((scrollView, index) => (scrollView.scrollTop = scrollOffsets[index]));
  }

  const sosButton = document.querySelector('[data-testid^=sos-button]');
  if (sosButton) inspectSosButton(sosButton);

  const labels = elements.flatMap((element) => [element.ariaLabel, element.placeholder]).filter(Boolean);
  return {
    defects: [...defects],
    texts: [...new Set([...textNodes.map(getLabel), ...labels])],
    hasSosButton: sosButton !== null,
  };
}
