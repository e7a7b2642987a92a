import { useLingui } from '@lingui/react/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { MessageDialog } from '../../components/MessageDialog';
import { useServices } from '../../context/services';
import type { Citation } from './citations';
import { TextSection, type TextSectionProps } from './TextSections';

interface SourcePanelProps extends Omit<TextSectionProps, 'children'> {
  citation: Citation;
}

export function SourcePanel({ title, paragraphs, citation }: SourcePanelProps): ReactElement {
  const { t } = useLingui();
  const { reportError } = useServices().adapters;
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  const { reference, url } = citation;

  function openWebsite(): void {
    Linking.openURL(url).catch((error: unknown) => {
      reportError('sources.openWebsite', error);
      setHasOpenFailed(true);
    });
  }

  return (
    <TextSection title={title} paragraphs={paragraphs}>
      <AppText>{t`Source: ${reference}`}</AppText>
      <ActionButton
        kind="tinted"
        icon={ExternalLink}
        label={t`Open website`}
        accessibilityLabel={t`Open website: ${reference}`}
        onPress={openWebsite}
      />
      {hasOpenFailed && (
        <MessageDialog
          title={t`The website did not open`}
          message={t`Check that this device has a web browser.`}
          onClose={() => setHasOpenFailed(false)}
        />
      )}
    </TextSection>
  );
}
