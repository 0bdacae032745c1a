export const LIBRARY_CATEGORIES = [
  { value: 'acts', label: 'Acts', icon: 'book-outline' },
  { value: 'rules', label: 'Court Rules', icon: 'business-outline' },
] as const;

export type LibraryCategory = (typeof LIBRARY_CATEGORIES)[number]['value'];
