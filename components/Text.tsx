import { Text as BaseText, styled } from "tamagui";

export const Text = styled(BaseText, {
  color: "$text",
  fontFamily: "$body",
  fontSize: "$3",
  lineHeight: "$3",
  variants: {
    kind: {
      display: { fontFamily: "$heading", fontSize: "$5", lineHeight: "$5" },
      title: { fontFamily: "$heading", fontSize: "$4", lineHeight: "$4" },
      strong: { fontFamily: "$heading" },
      label: { fontFamily: "$heading", fontSize: "$2", lineHeight: "$2" },
      small: { fontSize: "$2", lineHeight: "$2" },
      quiet: { color: "$quiet", fontSize: "$2", lineHeight: "$2" },
      caption: { color: "$quiet", fontSize: "$1", lineHeight: "$1" },
    },
  } as const,
});
