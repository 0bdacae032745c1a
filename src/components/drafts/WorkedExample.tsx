import type { Template } from '@contracts/templates';

import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { renderDraft } from '@/lib/drafts/renderDraft';

import { DocumentPreview } from './DocumentPreview';

type Props = { template: Template };

export function WorkedExample({ template }: Props) {
  return (
    <ScrollContent tabIndex={0}>
      <Notice
        tone="neutral"
        message="The people and facts are invented. Each label names the part that follows it."
      />
      <DocumentPreview
        document={renderDraft(template, template.exampleValues).document}
        showsPartNames
      />
    </ScrollContent>
  );
}
