import { FORM_CSS } from "./formStyles";

/** The safe-area provider reads the insets from the `env()` padding of a hidden element. */
const INSET_PROBE = 'div[style*="safe-area-inset-top"]';

const PHONE_CSS = `
  ${INSET_PROBE} { padding: 47px 0 34px !important; }
  @media (max-width: 374px), (min-width: 700px) {
    ${INSET_PROBE} { padding: 22px 0 0 !important; }
  }
  @media (max-height: 450px) {
    ${INSET_PROBE} { padding: 0 47px 21px !important; }
  }
  * { -webkit-tap-highlight-color: transparent; scrollbar-width: none; }
  body { user-select: none; }
`;

/** Gives the page the safe-area insets of a phone of its size, and no browser-only decoration. */
export function addPhoneStyles(): void {
  const style = document.createElement("style");
  style.textContent = PHONE_CSS + FORM_CSS;
  document.head.append(style);
}

/** A browser follows a tap with a mouse event that blurs the focused field. A phone does not. */
export function keepFocusOnCanvasTap(): void {
  document.addEventListener("mousedown", (event) => {
    const isOnCanvas =
      event.target instanceof Element && event.target.closest("[data-testid=canvas]");
    if (isOnCanvas) event.preventDefault();
  });
}
