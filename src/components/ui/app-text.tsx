import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

const VARIANTS = {
  title: "font-heavy text-[28px] leading-[34px]",
  heading: "font-heavy text-[20px] leading-[26px]",
  body: "font-regular text-[16px] leading-[24px]",
  strong: "font-strong text-[16px] leading-[22px]",
  small: "font-regular text-[14px] leading-[20px]",
  label: "font-strong text-[14px] leading-[20px]",
  caption: "font-strong text-[12px] leading-[16px]",
  figure: "font-heavy text-[28px] leading-[32px]",
};

const TONES = {
  default: "text-text",
  muted: "text-muted",
  accent: "text-accent",
  danger: "text-danger",
  onDark: "text-on-dark",
  onDarkMuted: "text-on-dark-muted",
  onGold: "text-on-gold",
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: keyof typeof TONES;
}

export function AppText({
  variant = "body",
  tone = "default",
  className = "",
  style,
  ...text
}: AppTextProps): ReactElement {
  return (
    <Text
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      style={[variant === "figure" && { fontVariant: ["tabular-nums"] }, style]}
      {...text}
    />
  );
}
