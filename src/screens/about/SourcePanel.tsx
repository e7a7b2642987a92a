import { useLingui } from '@lingui/react/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../context/useAsyncAction';
import type { Citation } from './citations';
import { TextSection, type TextSectionProps } from './TextSections';

interface SourcePanelProps extends Omit<TextSectionProps, 'children'> {
  citation: Citation;
}

export function SourcePanel({ title, paragraphs, citation }: SourcePanelProps): ReactElement {
  const { t } = useLingui();
  const { reference, url } = citation;
  const [openWebsite, status] = useAsyncAction('sources.openWebsite', () => Linking.openURL(url));
  return (
    <TextSection title={title} paragraphs={paragraphs}>
      <AppText variant="label">{t`Source: ${reference}`}</AppText>
      <ActionButton
        kind="tinted"
        icon={ExternalLink}
        label={t`Open website`}
        accessibilityLabel={t`Open website: ${reference}`}
        onPress={openWebsite}
      />
      {status === 'failed' && (
        <Notice message={t`The website did not open. Check that this device has a web browser.`} />
      )}
    </TextSection>
  );
}
