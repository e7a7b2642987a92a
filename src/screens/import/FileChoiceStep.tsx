import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';
import { FooterButton } from '../../components/FooterButton';
import { ImportFrame } from './ImportFrame';
import { StatementPanel, type StatementProps } from './StatementPanel';
import { usePickFile } from './usePickFile';

/** Asks for a file: the first one, or another after a refusal. */
export function FileChoiceStep({ children, ...statement }: StatementProps): ReactElement {
  const { t } = useLingui();
  const pickFile = usePickFile();
  const label = statement.isError ? t`Choose another file` : t`Choose a file`;
  return (
    <ImportFrame footer={<FooterButton label={label} onPress={pickFile} />}>
      <StatementPanel icon={statement.isError ? CircleAlert : FileInput} {...statement} />
      {children}
    </ImportFrame>
  );
}
