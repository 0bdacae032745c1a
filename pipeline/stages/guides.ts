import path from 'node:path';

import { z } from 'zod';

import type { BuildStage } from '../build/buildContext';
import { ContentError, readContentDirectory } from '../build/contentFiles';
import { checkContentLinks } from '../build/contentLinks';

const guideSchema = z.strictObject({
  section: z.string().min(1),
  summary: z.string().trim().min(1),
  keywords: z.array(z.string().trim().min(1)),
});

/** Reads content/guides/<instrument id>.json. */
export const guidesStage: BuildStage = {
  name: 'guides',
  run({ database, contentDirectory }) {
    const files = readContentDirectory(path.join(contentDirectory, 'guides'), z.array(guideSchema));
    const guides = files.flatMap(({ filePath, value }) =>
      value.map((guide) => ({
        ...guide,
        filePath,
        link: `${path.basename(filePath, '.json')}/${guide.section}`,
      })),
    );
    checkContentLinks(database, guides);

    database.exec(`CREATE TABLE guides (
      section_id TEXT PRIMARY KEY REFERENCES sections (id),
      summary TEXT NOT NULL,
      -- One phrase a line.
      keywords TEXT NOT NULL
    ) WITHOUT ROWID`);
    // A guide describes the preferred copy, whose numbering a fallback copy may not share.
    const insertGuide = database.prepare(
      `INSERT INTO guides SELECT id, ?, ? FROM sections
       WHERE id = ? AND document_id NOT IN (SELECT document_id FROM absent_preferred_copies)`,
    );
    const links = new Set<string>();
    for (const { filePath, link, summary, keywords } of guides) {
      if (links.has(link))
        throw new ContentError(`${filePath}: duplicate guide: sectionId=${link}`);
      links.add(link);
      insertGuide.run(summary, keywords.join('\n'), link);
    }
  },
};
