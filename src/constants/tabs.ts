export const TABS = [
  { name: 'index', label: 'Home', icon: 'home-outline' },
  { name: 'library', label: 'Library', icon: 'library-outline' },
  { name: 'study', label: 'Study', icon: 'school-outline' },
  { name: 'drafts', label: 'Drafts', icon: 'document-text-outline' },
  { name: 'diary', label: 'Diary', icon: 'calendar-outline' },
] as const;
