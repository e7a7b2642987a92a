import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TextSections } from './TextSections';

export function PrivacyPage(): ReactElement {
  const { t } = useLingui();
  const sections = [
    {
      title: t`We collect nothing`,
      paragraphs: [
        t`Tallydrop has no account, no ads, no tracking and no server. Its makers never see your readings.`,
      ],
    },
    {
      title: t`Where your readings are`,
      paragraphs: [
        t`They are stored on this device, in two copies, so that one can repair the other. If you use an Apple Watch, it holds your last reading and any that it has not handed over yet.`,
        t`With sync on, a copy is kept in your own iCloud or Google Drive, so that your other devices get it. That is the only place on the internet that Tallydrop contacts. A link that you tap opens in your browser.`,
        t`With sync off, Tallydrop sends nothing. Your readings are still part of this device’s own backup, if you use one.`,
      ],
    },
    {
      title: t`Your name and targets`,
      paragraphs: [
        t`If you enter your name, date of birth or targets, they are stored only on this device and in its own backup. They are never synced. They appear on the reports that you make.`,
      ],
    },
    {
      title: t`Reports and saved copies`,
      paragraphs: [
        t`A report or a saved copy is made on this device. It goes only where you choose to send or save it. Anyone who has the file can read it.`,
      ],
    },
    {
      title: t`Deleting`,
      paragraphs: [
        t`A reading that you delete is hidden at once, and erased from this device and your cloud after 30 days.`,
        t`Deleting all data removes every reading and note from both copies on this device, along with your name, date of birth and targets.`,
        t`If your cloud is in reach, the readings are erased there too, and on your other devices when they next sync. Only a code and a time remain for each one, so that it cannot come back.`,
        t`Otherwise only this device is erased. The cloud copy stays until you delete all data with sync on, or remove it in your iCloud or Google Drive settings.`,
        t`Deleting does not reach copies that you saved, reports that you sent, or older backups of your device.`,
      ],
    },
  ];
  return (
    <ScreenFrame title={t`Privacy`} contentType="text" leadingAction={<BackButton />}>
      <TextSections sections={sections} />
    </ScreenFrame>
  );
}
