import type { LibraryDocument } from '@contracts/library';

import { useInstrumentQuery } from '@/hooks/reader/useReaderQueries';

import { VerifyFooter } from './VerifyFooter';

type Props = { document: LibraryDocument };

export function OfficialSource({ document }: Props) {
  const { data: instrument } = useInstrumentQuery(document.id);
  const message =
    document.sectionCount > 0
      ? 'Our copy is unofficial and hasn’t been compared with the Gazette. Check it before you rely on it.'
      : 'The official publisher’s site needs a connection.';
  return <VerifyFooter message={message} source={instrument?.officialSource} />;
}
