/** Headings grow half as fast as the text, so that a long word still fits a narrow screen. */
export function getHeadingScale(textScale: number): number {
  return textScale > 1 ? (1 + textScale) / 2 : textScale;
}
