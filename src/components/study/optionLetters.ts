export function getOptionLetter(optionIndex: number): string {
  return 'ABCD'.charAt(optionIndex);
}
