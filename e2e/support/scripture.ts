const DAY_RED = 'rgb(156, 28, 28)';

/** The characters of the current verse whose computed `property` includes `value`. */
export function readStyledText(phone, property, value) {
  return phone.verseText.evaluate(
    (element, [propertyName, expectedValue]) => {
      const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
      let text = '';
      while (walker.nextNode()) {
        const node = walker.currentNode;
        if (getComputedStyle(node.parentElement)[propertyName].includes(expectedValue))
          text += node.textContent;
      }
      return text;
    },
    [property, value]
  );
}

export function readRedText(phone) {
  return readStyledText(phone, 'color', DAY_RED);
}

/** Opens a phone at `reference` in the translation whose name matches `translationName`. */
export async function openAtVerse(openPhone, translationName, reference, options?) {
  const phone = await openPhone(options);
  await phone.switchTranslation(translationName);
  await phone.goToVerse(reference);
  return phone;
}
