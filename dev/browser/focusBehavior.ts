import { AccessibilityInfo } from 'react-native';

function focusElement(element: HTMLElement): void {
  if (element.closest('[role="dialog"]')?.contains(document.activeElement)) return;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}

/** Gives the keyboard the focus rules that a screen reader has on a phone. */
export function installFocusBehavior(): void {
  // react-native-web lacks this method. Remove the assignment once it has one.
  AccessibilityInfo.sendAccessibilityEvent = (view) => focusElement(view as unknown as HTMLElement);

  // On a phone, aria-hidden takes a covered screen out of the focus order. A browser needs `inert`.
  new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement) target.inert = target.ariaHidden === 'true';
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}
