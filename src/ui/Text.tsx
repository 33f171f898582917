import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { FONT_FAMILIES, useTheme, type ColorToken } from "@/ui/theme";

const VARIANTS = {
  largeTitle: { weight: "bold", fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  title: { weight: "bold", fontSize: 20, lineHeight: 25, letterSpacing: -0.4 },
  headline: { weight: "semibold", fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  body: { weight: "regular", fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  callout: { weight: "regular", fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  caption: { weight: "regular", fontSize: 13, lineHeight: 17, letterSpacing: 0 },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorToken;
  /** Digits of equal width, for numbers in columns and live readouts. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = "body",
  weight,
  color = "text",
  isTabular,
  isCentered,
  style,
  ...props
}: TextProps) {
  const theme = useTheme();
  const { weight: defaultWeight, lineHeight, ...metrics } = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "largeTitle" ? 1.4 : 2}
      {...props}
      style={[
        metrics,
        // No font size fits a frame that rounds to less than a fixed line height, so iOS draws 4 pt.
        !props.adjustsFontSizeToFit && { lineHeight },
        { fontFamily: FONT_FAMILIES[weight ?? defaultWeight], color: theme[color] },
        isTabular && { fontVariant: ["tabular-nums"] },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
