import type { PropsWithChildren, ReactElement } from 'react';
import { AppText, Heading } from '../../components/AppText';
import { Panel } from '../../components/Panel';

export interface TextSectionProps extends PropsWithChildren {
  title: string;
  paragraphs: string[];
}

export function TextSection({ title, paragraphs, children }: TextSectionProps): ReactElement {
  return (
    <Panel>
      <Heading>{title}</Heading>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {children}
    </Panel>
  );
}

export function TextSections({ sections }: { sections: TextSectionProps[] }): ReactElement[] {
  return sections.map((section) => <TextSection key={section.title} {...section} />);
}
