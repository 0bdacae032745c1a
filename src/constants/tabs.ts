export const TABS = [
  { name: 'index', label: 'Home', icon: 'home-outline' },
  { name: 'library', label: 'Library', icon: 'library-outline' },
] as const;
