import type { ReactElement } from 'react';
import { AppText, Heading } from '../../components/AppText';
import { Panel } from '../../components/Panel';

interface TextSectionsProps {
  sections: { title: string; paragraphs: string[] }[];
}

export function TextSections({ sections }: TextSectionsProps): ReactElement[] {
  return sections.map(({ title, paragraphs }) => (
    <Panel key={title}>
      <Heading>{title}</Heading>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
    </Panel>
  ));
}
