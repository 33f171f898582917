const FORM = '[data-testid="native-form"]';

/** `@expo/ui` draws desktop controls in a browser. These are the metrics of its form on a phone. */
export const FORM_CSS = `
  ${FORM} { --expo-ui-background: #FFFFFF; --expo-ui-gray-100: #DFE1E8; --expo-ui-gray-900: #5C6270; }
  @media (prefers-color-scheme: dark) {
    ${FORM} { --expo-ui-background: #1A1C23; --expo-ui-gray-100: #2D303A; --expo-ui-gray-900: #A2A8B8; }
  }
  ${FORM} [dir="auto"], ${FORM} select { font-family: Inter_400Regular; letter-spacing: -0.2px; }
  ${FORM} > div > div > div:first-child { padding-bottom: 8px; }
  ${FORM} > div > div > div:first-child [dir="auto"] { font: 15px Inter_600SemiBold; }
  ${FORM} > div > div > div:nth-child(2) { border: 0; border-radius: 20px; }
  ${FORM} > div > div > div:nth-child(2) [dir="auto"] { font-size: 17px; padding: 8px 0; overflow-wrap: anywhere; }
  ${FORM} > div > div > div:nth-child(2) [dir="auto"]:first-child { flex-shrink: 0; }
  ${FORM} > div > div > div:nth-child(3) { padding-top: 8px; }
  ${FORM} [role="separator"] { margin-left: 16px; }
  ${FORM} label { min-height: 52px; justify-content: space-between; }
  ${FORM} label > div:last-child { zoom: 1.4; }
  ${FORM} button { height: auto; min-height: 48px; padding: 0; background: none; }
  ${FORM} button:active { opacity: 0.6; }
  ${FORM} select { height: 44px; padding-right: 20px; border: 0; box-shadow: none; font-size: 17px; text-align: right; }
  ${FORM} select + svg { right: 2px; }
`;
