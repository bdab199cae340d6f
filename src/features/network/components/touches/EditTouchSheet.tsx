import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useSheetDiscardGuard } from '@/components/sheets/SheetContext';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useToday } from '@/utils/clock';
import type { Touch } from '@domain/records';
import { buildUpdateTouchRequests, touchFormSchema, type TouchFormValues } from '../../touchForm';
import { TouchFields } from './TouchFields';

interface EditTouchSheetProps {
  touch: Touch;
  onClose: () => void;
}

export function EditTouchSheet({ touch, onClose }: EditTouchSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const submitMutations = useSubmitMutations();
  const { control, handleSubmit, formState } = useForm<TouchFormValues>({
    resolver: zodResolver(touchFormSchema),
    defaultValues: { channel: touch.channel, note: touch.note, localDate: touch.localDate },
  });
  useSheetDiscardGuard(formState.isDirty);

  async function updateTouch(values: TouchFormValues): Promise<void> {
    const requests = buildUpdateTouchRequests(touch, values, today);
    const undoMessage = t('network.touch.updatedToast');
    if (requests.length === 0 || (await submitMutations(requests, { undoMessage }))) onClose();
  }

  async function deleteTouch(): Promise<void> {
    const undoMessage = t('network.touch.deletedToast');
    if (await submitMutations([{ type: 'touch.delete', input: { id: touch.id } }], { undoMessage }))
      onClose();
  }

  return (
    <>
      <SheetHeader
        title={t('network.touch.editTitle')}
        trailing={
          <IconButton
            icon="trash-outline"
            variant="danger"
            label={t('network.touch.delete')}
            onPress={deleteTouch}
          />
        }
      />
      <TouchFields control={control} />
      <Button icon="checkmark" label={t('network.touch.save')} onPress={handleSubmit(updateTouch)} />
    </>
  );
}
