import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { groups } from 'd3-array';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText, Heading } from '../../components/AppText';
import { ModalLayer } from '../../components/ModalLayer';
import { Panel } from '../../components/Panel';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import type { Exclusion } from '../../domain/import/sourceRow';
import {
  describeExclusionReason,
  describeRowLocation,
  quoteRow,
} from '../../presentation/import/exclusionMessages';

const FIRST_PAGE_SIZE = 10;
const NEXT_PAGE_SIZE = 100;

function ReasonPanel({
  title,
  exclusions,
}: {
  title: string;
  exclusions: Exclusion[];
}): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  const formatter = useFormatter();
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  const hiddenCount = exclusions.length - shownCount;
  return (
    <Panel testID="left-out-reason">
      <Heading>{title}</Heading>
      {exclusions.slice(0, shownCount).map((exclusion, index) => (
        <View key={index} accessible>
          <AppText variant="label">{describeRowLocation(exclusion, formatter)}</AppText>
          <AppText color={palette.secondaryText}>{quoteRow(exclusion)}</AppText>
        </View>
      ))}
      {hiddenCount > 0 && (
        <ActionButton
          kind="tinted"
          label={t`${plural(hiddenCount, { one: 'Show more (# left)', other: 'Show more (# left)' })}`}
          onPress={() => setShownCount(shownCount + NEXT_PAGE_SIZE)}
        />
      )}
    </Panel>
  );
}

/** Opens the list of rows that were left out, grouped by reason. */
export function ExclusionsButton({ exclusions }: { exclusions: Exclusion[] }): ReactElement {
  const { t } = useLingui();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const exclusionsByReason = useMemo(
    () => groups(exclusions, ({ reason }) => reason),
    [exclusions],
  );
  const count = exclusions.length;
  const title = t`Rows left out`;
  const closeList = (): void => setIsOpen(false);
  return (
    <>
      <ActionButton
        kind="tinted"
        icon={ChevronRight}
        isIconLast
        label={t`${plural(count, { one: 'See the # row left out', other: 'See the # rows left out' })}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalLayer title={title} onClose={closeList}>
          <ScreenFrame
            isModal
            title={title}
            contentType="text"
            leadingAction={
              <ActionButton kind="link" icon={ChevronLeft} label={t`Back`} onPress={closeList} />
            }
          >
            {exclusionsByReason.map(([reason, items]) => (
              <ReasonPanel
                key={reason}
                title={describeExclusionReason(reason, formatter)}
                exclusions={items}
              />
            ))}
          </ScreenFrame>
        </ModalLayer>
      )}
    </>
  );
}
