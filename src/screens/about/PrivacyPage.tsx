import type { ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { wording } from '../../presentation/wording';
import { TextSections } from './TextSections';

export function PrivacyPage(): ReactElement {
  return (
    <ScreenFrame title={wording.privacy.title} contentType="text" leadingAction={<BackButton />}>
      <TextSections sections={wording.privacy.sections} />
    </ScreenFrame>
  );
}
