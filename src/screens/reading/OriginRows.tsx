import { useLingui } from '@lingui/react/macro';
import Globe from 'lucide-react-native/icons/globe';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useFormatter } from '../../context/formatter';
import type { Reading } from '../../domain/reading';
import { describeOriginTime } from '../../presentation/readingDescriptions';
import { FactRow } from './FactRow';

/** Says where a reading came from, if that was another time zone or the watch. */
export function OriginRows({ reading }: { reading: Reading }): ReactElement {
  const { t } = useLingui();
  const originTime = describeOriginTime(reading, useFormatter());
  return (
    <>
      {originTime !== undefined && <FactRow icon={Globe} text={originTime} />}
      {reading.source === 'watch' && <FactRow icon={Watch} text={t`Logged on the watch`} />}
    </>
  );
}
