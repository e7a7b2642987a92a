import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { version } from '../../../package.json';
import { AppText, Heading } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { LevelChip } from '../../components/CategoryChips';
import { layout } from '../../components/layoutStyles';
import { Panel, TitledPanel } from '../../components/Panel';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TIMING_ICONS } from '../../components/timingIcons';
import { useFormatter } from '../../context/formatter';
import { LEVELS } from '../../domain/category';
import type { Timing } from '../../domain/reading';
import { APP_NAME } from '../../presentation/messages';
import { describeLevelRange } from '../../presentation/readingDescriptions';
import { SourcesButton } from '../SourcesButton';
import { MedicalDisclaimer } from './MedicalDisclaimer';
import { TextSection } from './TextSections';

function LevelTable({ title, timing }: { title: string; timing: Timing }): ReactElement {
  const formatter = useFormatter();
  return (
    <TitledPanel title={title} icon={TIMING_ICONS[timing]}>
      {LEVELS.map((level) => (
        <View key={level} accessible style={layout.wrappingRow}>
          <LevelChip level={level} />
          <AppText variant="label">{describeLevelRange(level, timing, formatter)}</AppText>
        </View>
      ))}
    </TitledPanel>
  );
}

export function AboutPage(): ReactElement {
  const { t } = useLingui();
  const { unitSymbol } = useFormatter();
  return (
    <ScreenFrame title={t`About`} contentType="text" leadingAction={<BackButton />}>
      <Panel>
        <Heading variant="title">{APP_NAME}</Heading>
        <AppText>{t`A blood sugar logbook with no account and no ads.`}</AppText>
        <AppText>{t`Version ${version}`}</AppText>
        <SourcesButton kind="tinted" />
      </Panel>
      <LevelTable title={t`Fasting and Before Meal (${unitSymbol})`} timing="Fasting" />
      <LevelTable title={t`After Meal and Bedtime (${unitSymbol})`} timing="AfterMeal" />
      <TextSection
        title={t`What the colors mean`}
        paragraphs={[
          t`The categories compare one number with the limits that laboratories use when testing for diabetes.`,
          t`They describe the number, not you. They are not a diagnosis, and they are not your personal targets. Your doctor may give you different ones.`,
          t`A low reading keeps the Normal color and gets a strong Low label.`,
        ]}
      />
      <MedicalDisclaimer />
      <TextSection
        title={t`Credits`}
        paragraphs={[
          t`Built with open-source software: React, React Native, Expo, Async Storage, FlashList, Zustand, Valibot, date-fns, Lingui, Papa Parse, read-excel-file, fflate and others (MIT license), and D3, intl-pluralrules and the Lucide icons (ISC license).`,
          t`The typeface is Figtree (SIL Open Font License).`,
        ]}
      />
    </ScreenFrame>
  );
}
