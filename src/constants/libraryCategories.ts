export const LIBRARY_CATEGORIES = [
  { value: 'acts', label: 'Acts', icon: 'book-outline' },
  { value: 'rules', label: 'Court Rules', icon: 'business-outline' },
  { value: 'cases', label: 'Cases', icon: 'briefcase-outline' },
  { value: 'principles', label: 'Principles', icon: 'bulb-outline' },
  { value: 'notes', label: 'Notes', icon: 'reader-outline' },
  { value: 'dictionary', label: 'Dictionary', icon: 'text-outline' },
] as const;

export type LibraryCategory = (typeof LIBRARY_CATEGORIES)[number]['value'];
