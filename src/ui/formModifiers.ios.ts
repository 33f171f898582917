import { disabled, scrollContentBackground } from "@expo/ui/swift-ui/modifiers";

/** A SwiftUI form draws the system's grouped background over any other, unless it is hidden. */
export const FORM_MODIFIERS = [scrollContentBackground("hidden")];

/** `ListItem` has no `disabled` property. This blocks a press, and tells VoiceOver. */
export const DISABLED_ROW_MODIFIERS = [disabled(true)];
