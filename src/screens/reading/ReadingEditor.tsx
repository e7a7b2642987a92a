import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import Watch from 'lucide-react-native/icons/watch';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconTile } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { Notice } from '../../components/Notice';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { useUndoStore } from '../../context/undoStore';
import { useAsyncAction } from '../../context/useAsyncAction';
import { getDraftTiming, hasUnsavedEdits } from '../../domain/draft';
import type { Reading } from '../../domain/reading';
import { summarizeReading } from '../../presentation/readingDescriptions';
import { wording } from '../../presentation/wording';
import { ReadingForm } from '../form/ReadingForm';
import { useDiscardDialog } from '../form/useDiscardDialog';
import { useDraftForm } from '../form/useDraftForm';
import { LevelExplanation } from './LevelExplanation';

export function ReadingEditor({ reading }: { reading: Reading }): ReactElement {
  const { commands } = useServices();
  const formatter = useFormatter();
  const form = useDraftForm(reading);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const text = wording.reading;

  const [deleteReading, deleteStatus] = useAsyncAction('reading.deleteReading', async () => {
    setIsConfirmingDelete(false);
    const deletedReading = await commands.deleteReading(reading.id);
    if (deletedReading) useUndoStore.setState({ deletedReading });
  });

  const isFinished = form.status.phase === 'saved' || deleteStatus === 'succeeded';
  const discardDialog = useDiscardDialog(!isFinished && hasUnsavedEdits(form.draft, form.context));
  // Navigates after the render that disables the discard dialog.
  useEffect(() => {
    if (deleteStatus === 'succeeded') router.dismissTo('/history');
  }, [deleteStatus]);

  const deleteDialog = isConfirmingDelete && (
    <ConfirmDialog
      title={text.deleteTitle}
      message={summarizeReading(reading, formatter)}
      confirmLabel={text.delete}
      onConfirm={deleteReading}
      onCancel={() => setIsConfirmingDelete(false)}
    />
  );
  return (
    <ReadingForm
      form={form}
      title={text.title}
      leadingAction={<BackButton />}
      explanation={
        <LevelExplanation
          valueMgdl={reading.valueMgdl}
          timing={getDraftTiming(form.draft, form.context)}
        />
      }
      dialog={discardDialog ?? deleteDialog}
      onEscape={router.back}
      onSaved={router.back}
    >
      {reading.source === 'watch' && (
        <View style={layout.row}>
          <IconTile icon={Watch} size={22} />
          <AppText>{text.loggedOnWatch}</AppText>
        </View>
      )}
      {deleteStatus === 'failed' && <Notice message={text.deleteFailed} />}
      <ActionButton
        kind="destructive"
        icon={Trash}
        label={text.delete}
        onPress={() => setIsConfirmingDelete(true)}
      />
    </ReadingForm>
  );
}
