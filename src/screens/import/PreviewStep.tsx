import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { FooterButton } from '../../components/FooterButton';
import { Panel } from '../../components/Panel';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import {
  applyDaytimeTiming,
  countChanges,
  hasGuessedMealTiming,
  type ImportPlan,
} from '../../domain/import/importPlan';
import type { Change } from '../../domain/import/importPlanner';
import { MEAL_TIMINGS, type MealTiming } from '../../domain/timingGuess';
import { listPlanFacts } from '../../presentation/import/planMessages';
import { ExclusionsButton } from './ExclusionsButton';
import { FileChoiceStep } from './FileChoiceStep';
import { ImportFrame } from './ImportFrame';
import { CountPanel, NewestPanel } from './PreviewSummary';
import { UnitOffer } from './UnitOffer';
import { usePanelContentWidth } from './usePanelContentWidth';

interface PreviewStepProps {
  plan: ImportPlan;
  /** Undefined when no question was asked. */
  onChangeAnswers: (() => void) | undefined;
  onConfirm: (changes: Change[]) => void;
}

function ConfirmButton({
  changes,
  onPress,
}: {
  changes: Change[];
  onPress: () => void;
}): ReactElement {
  const { t } = useLingui();
  if (changes.length === 0) return <FooterButton label={t`Done`} onPress={router.back} />;
  const updatedCount = countChanges(changes, 'update');
  const count = changes.length - updatedCount;
  const label =
    count > 0
      ? t`${plural(count, { one: 'Add # reading', other: 'Add # readings' })}`
      : t`${plural(updatedCount, { one: 'Change # reading', other: 'Change # readings' })}`;
  return <FooterButton testID="import-confirm" label={label} onPress={onPress} />;
}

export function PreviewStep({ plan, onChangeAnswers, onConfirm }: PreviewStepProps): ReactElement {
  const { t } = useLingui();
  const { gap } = useAppearance();
  const contentWidth = usePanelContentWidth();
  const formatter = useFormatter();
  const [daytimeTiming, setDaytimeTiming] = useState<MealTiming>('BeforeMeal');
  const facts = useMemo(() => listPlanFacts(plan, formatter), [plan, formatter]);
  const changes = useMemo(
    () => plan.changes.map((change) => applyDaytimeTiming(change, daytimeTiming)),
    [plan, daytimeTiming],
  );
  const [newestChange] = changes;
  const daytimeLabel = t`Daytime readings with no meal timing count as:`;
  const reviewButtons = (
    <>
      {plan.exclusions.length > 0 && <ExclusionsButton exclusions={plan.exclusions} />}
      {onChangeAnswers && <ActionButton label={t`Change my answers`} onPress={onChangeAnswers} />}
    </>
  );

  if (changes.length + plan.existingCount + plan.stillDeletedCount === 0) {
    return (
      <FileChoiceStep
        isError
        title={t`Nothing was added`}
        message={t`No readings were found, because every row had to be left out.`}
      >
        {reviewButtons}
      </FileChoiceStep>
    );
  }
  return (
    <ImportFrame
      contentGap={gap}
      footer={<ConfirmButton changes={changes} onPress={() => onConfirm(changes)} />}
    >
      <CountPanel changes={changes} />
      {newestChange && <NewestPanel changes={changes} />}
      {facts.length > 0 && (
        <Panel testID="import-facts">
          {facts.map((fact) => (
            <AppText key={fact}>{fact}</AppText>
          ))}
        </Panel>
      )}
      {reviewButtons}
      {changes.some(hasGuessedMealTiming) && (
        <Panel>
          <AppText>{daytimeLabel}</AppText>
          <ChoiceGroup
            accessibilityLabel={daytimeLabel}
            columnCount={1}
            fitWidth={contentWidth}
            options={MEAL_TIMINGS}
            selectedOption={daytimeTiming}
            onSelect={setDaytimeTiming}
            getLabel={(timing) => formatter.formatTiming(timing)}
          />
        </Panel>
      )}
      {newestChange && <UnitOffer fileUnit={newestChange.unit} />}
    </ImportFrame>
  );
}
