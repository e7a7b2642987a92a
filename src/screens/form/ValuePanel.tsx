import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { LevelChip } from '../../components/CategoryChips';
import { ReadingValue } from '../../components/ReadingValue';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getLevel } from '../../domain/category';
import { getDraftTiming, getDraftValueText, getPreviewValueMgdl } from '../../domain/draft';
import { wording } from '../../presentation/wording';
import { DisplayPanel, useDisplayLayout } from './DisplayPanel';
import type { DraftForm } from './useDraftForm';

interface ValuePanelProps {
  form: DraftForm;
  /** Given while the keypad is hidden. */
  onChange?: () => void;
}

function ValueAccessory({ form, onChange }: ValuePanelProps): ReactElement | null {
  const { draft, context } = form;
  if (onChange) {
    return (
      <ActionButton
        kind="link"
        icon={Pencil}
        label={wording.reading.changeValue}
        onPress={onChange}
      />
    );
  }
  const valueMgdl = getPreviewValueMgdl(draft, context.unit);
  if (valueMgdl === undefined) return null;
  return <LevelChip level={getLevel(valueMgdl, getDraftTiming(draft, context))} />;
}

export function ValuePanel(props: ValuePanelProps): ReactElement {
  const { draft, status } = props.form;
  const { palette } = useAppearance();
  const formatter = useFormatter();
  const { numberSize } = useDisplayLayout();
  const text = formatter.localizeDecimal(getDraftValueText(draft, formatter.unit));
  useAnnouncement(text);
  return (
    <DisplayPanel hasError={status.phase === 'failed' && status.error === 'invalidValue'}>
      {text === '' ? (
        <AppText variant="label" color={palette.secondaryText}>
          {wording.form.formatValuePlaceholder(wording.units[formatter.unit])}
        </AppText>
      ) : (
        <ReadingValue testID="draft-value" text={text} {...numberSize} />
      )}
      <ValueAccessory {...props} />
    </DisplayPanel>
  );
}
