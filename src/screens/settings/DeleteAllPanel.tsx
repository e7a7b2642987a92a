import { useLingui } from '@lingui/react/macro';
import Database from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';
import { TitledPanel } from '../../components/Panel';
import { DeleteAllButton } from './deletion/DeleteAllButton';
import { DeletionOverlay } from './deletion/DeletionOverlay';

export function DeleteAllPanel(): ReactElement {
  const { t } = useLingui();
  return (
    <TitledPanel title={t`Your data`} icon={Database}>
      <DeleteAllButton />
      <DeletionOverlay />
    </TitledPanel>
  );
}
