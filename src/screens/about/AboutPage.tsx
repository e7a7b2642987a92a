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
import { describeLevelRange } from '../../presentation/readingDescriptions';
import { wording } from '../../presentation/wording';
import { TextSections } from './TextSections';

function LevelTable({ title, timing }: { title: string; timing: Timing }): ReactElement {
  const formatter = useFormatter();
  return (
    <TitledPanel title={`${title} (${wording.units[formatter.unit]})`} icon={TIMING_ICONS[timing]}>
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
  const text = wording.about;
  return (
    <ScreenFrame title={text.title} contentType="text" leadingAction={<BackButton />}>
      <Panel>
        <Heading variant="title">{wording.appName}</Heading>
        <AppText>{text.summary}</AppText>
        <AppText>{text.formatVersion(version)}</AppText>
      </Panel>
      <LevelTable title={text.preprandialTimings} timing="Fasting" />
      <LevelTable title={text.postprandialTimings} timing="AfterMeal" />
      <TextSections sections={text.sections} />
    </ScreenFrame>
  );
}
