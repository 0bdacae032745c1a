import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { createThemedStyles, radius } from '@/theme';

/** Keyed by the subject ids of content/taxonomy.json. A later edition may add others. */
const ICONS_BY_SUBJECT_ID: Record<string, IconName> = {
  'administrative-law': 'clipboard-outline',
  appeals: 'trending-up-outline',
  'civil-procedure': 'documents-outline',
  'commercial-law': 'boat-outline',
  'company-law': 'business-outline',
  'constitutional-law': 'book-outline',
  contract: 'create-outline',
  'courts-and-judgments': 'reader-outline',
  'criminal-law': 'finger-print-outline',
  'criminal-procedure': 'shield-outline',
  'customary-and-islamic-law': 'library-outline',
  elections: 'checkbox-outline',
  employment: 'briefcase-outline',
  'equity-and-trusts': 'git-compare-outline',
  evidence: 'eye-outline',
  'family-and-succession': 'people-outline',
  interpretation: 'glasses-outline',
  jurisdiction: 'compass-outline',
  'land-law': 'map-outline',
  'legal-profession': 'ribbon-outline',
  remedies: 'cash-outline',
  tort: 'bandage-outline',
};

type Props = { subjectId: string };

export function SubjectIcon({ subjectId }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={ICONS_BY_SUBJECT_ID[subjectId] ?? 'bulb-outline'} size={20} color="primary" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { padding: 10, borderRadius: radius.md, backgroundColor: colors.primaryContainer },
}));
