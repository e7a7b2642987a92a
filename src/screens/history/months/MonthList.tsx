import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from '../../../components/AppText';
import { ScrollingTitle } from '../../../components/ScreenFrame';
import { useFormatter } from '../../../context/formatter';
import {
  isYearHeader,
  type MonthGroup,
  type MonthListItem,
  type SectionedItems,
  type YearGroup,
} from '../../../presentation/historyItems';
import { SPACE } from '../../../presentation/tokens';
import { SectionedList } from '../list/SectionedList';
import type { ScrollRequest } from '../list/useListPosition';
import { PeriodCard } from './PeriodCard';

interface MonthListProps extends SectionedItems<MonthListItem> {
  title: string;
  currentMonthStartMs: number;
  /** The list opens at this year, or else at the current month. */
  initialYear: number | undefined;
  onSelect: (month: MonthGroup) => void;
}

function getItemKey(item: Pick<YearGroup, 'year'> | Pick<MonthGroup, 'monthStartMs'>): string {
  return 'year' in item ? `year ${item.year}` : `month ${item.monthStartMs}`;
}

function getItemType(item: MonthListItem): string {
  return isYearHeader(item) ? 'year' : 'month';
}

function YearHeading({ year }: { year: number }): ReactElement {
  return (
    <View style={styles.year}>
      <Heading>{String(year)}</Heading>
    </View>
  );
}

export function MonthList(props: MonthListProps): ReactElement {
  const { items, headerIndices, title, currentMonthStartMs, initialYear, onSelect } = props;
  const formatter = useFormatter();
  const [scrollRequest] = useState<ScrollRequest>({
    key: getItemKey(initialYear ? { year: initialYear } : { monthStartMs: currentMonthStartMs }),
    alignment: 'top',
  });
  const renderItem = useCallback<ListRenderItem<MonthListItem>>(
    ({ item }) =>
      isYearHeader(item) ? (
        <YearHeading year={item.year} />
      ) : (
        <PeriodCard
          testID="month-row"
          variant="row"
          title={formatter.formatDate(item.monthStartMs, 'month')}
          accessibilityTitle={formatter.formatDate(item.monthStartMs, 'monthYear')}
          readings={item.readings}
          isCurrent={item.monthStartMs === currentMonthStartMs}
          onPress={() => onSelect(item)}
        />
      ),
    [formatter, currentMonthStartMs, onSelect],
  );
  return (
    <SectionedList
      testID="month-list"
      items={items}
      headerIndices={headerIndices}
      getKey={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      renderPinnedHeader={(item) => isYearHeader(item) && <YearHeading year={item.year} />}
      ListHeaderComponent={<ScrollingTitle title={title} />}
      scrollRequest={scrollRequest}
    />
  );
}

const styles = StyleSheet.create({
  year: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
});
