import { Text } from 'react-native';

import type { ReaderLocation } from '@/lib/library/readerLocation';
import { splitTextSpans } from '@/lib/reader/textSpans';
import type { CrossReference } from '@/lib/references/crossReferences';
import type { MatchRange } from '@/lib/search/matchRanges';
import { createThemedStyles, fonts } from '@/theme';

type Props = {
  text: string;
  matches: MatchRange[];
  /** The `start` of the match that Find has selected. */
  activeMatchStart?: number;
  links?: CrossReference[];
  onPressLink?: (location: ReaderLocation) => void;
};

/** Inline spans with highlights and links. Render it inside a `Typography`. */
export function MarkedText({ text, matches, activeMatchStart, links = [], onPressLink }: Props) {
  const styles = useStyles();
  return splitTextSpans(text, matches, links).map(({ start, text: spanText, match, location }) =>
    match || location ? (
      <Text
        key={start}
        role={location && 'link'}
        onPress={location && (() => onPressLink?.(location))}
        style={[
          location && styles.link,
          match && styles.match,
          match && match.start === activeMatchStart && styles.activeMatch,
        ]}
      >
        {spanText}
      </Text>
    ) : (
      spanText
    ),
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: { color: colors.primary, textDecorationLine: 'underline' },
  match: {
    color: colors.text,
    fontFamily: fonts.serifSemiBold,
    backgroundColor: colors.warningContainer,
  },
  activeMatch: { color: colors.background, backgroundColor: colors.warning },
}));
