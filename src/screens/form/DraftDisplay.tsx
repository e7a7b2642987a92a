import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { LevelChip } from '../../components/CategoryChips';
import type { DraftStore } from '../../context/draftStore';
import { useFormatter } from '../../context/formatter';
import { getLevel } from '../../domain/category';
import { getDraftTiming, getDraftValueText, getPreviewValueMgdl } from '../../domain/draft';
import type { DisplayLayout } from '../../presentation/displayLayout';
import { DisplayPanel } from './DisplayPanel';
import { useDraftContext } from './useDraftForm';

interface DraftDisplayProps {
  actions: DraftStore;
  layout: DisplayLayout;
  emptyValueMessage: string;
}

/** Shows the typed value and its category. */
export function DraftDisplay({
  actions,
  layout,
  emptyValueMessage,
}: DraftDisplayProps): ReactElement {
  const { t } = useLingui();
  const formatter = useFormatter();
  const { draft, status } = useStore(actions.store);
  const context = useDraftContext();
  const unit = formatter.unitSymbol;
  const previewMgdl = getPreviewValueMgdl(draft, context.unit);
  const isValueMissing = status.phase === 'refused' && status.error === 'invalidValue';
  return (
    <DisplayPanel
      testID="draft-value"
      layout={layout}
      text={formatter.localizeDecimal(getDraftValueText(draft, context.unit))}
      suffix={unit}
      placeholder={t`Type the number in ${unit}`}
      error={
        isValueMissing
          ? { message: emptyValueMessage, onClose: () => actions.cancelSave() }
          : undefined
      }
      accessory={
        previewMgdl !== undefined && (
          <LevelChip
            level={getLevel(previewMgdl, getDraftTiming(draft, context))}
            maxSize={layout.accessoryBox}
          />
        )
      }
    />
  );
}
