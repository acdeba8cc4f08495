import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useRemoveComment, useUpdateComment } from '../../hooks/orders/useOrders';
import { useFeedback } from '../feedback/FeedbackContext';
import { TextSheet } from '../form/TextSheet';
import { MenuButton } from '../layout/MenuButton';

/** Edits or removes a stored comment of the signed-in member. Both need a connection. */
export function CommentMenu({ comment }: { comment: Schemas['OrderComment'] }) {
  const { t } = useTranslation();
  const { confirm, runAction } = useFeedback();
  const updateComment = useUpdateComment(comment.id);
  const removeComment = useRemoveComment(comment.id);
  const [isEditing, setIsEditing] = useState(false);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('orders.comments.remove.title'),
      message: t('orders.comments.remove.message'),
      confirmLabel: t('orders.comments.remove.confirm'),
      destructive: true,
    });
    if (isConfirmed)
      await runAction(() => removeComment.mutateAsync(), t('orders.comments.removed'));
  }

  return (
    <>
      <MenuButton
        title={t('orders.comments.own')}
        label={t('orders.comments.actions')}
        actions={[
          { label: t('orders.comments.edit'), icon: Pencil, onPress: () => setIsEditing(true) },
          {
            label: t('orders.comments.remove.action'),
            icon: Trash,
            destructive: true,
            onPress: confirmRemoval,
          },
        ]}
      />
      <TextSheet
        title={t('orders.comments.edit')}
        label={t('orders.comments.label')}
        submitLabel={t('common.save')}
        initialText={comment.text}
        isVisible={isEditing}
        onSubmit={updateComment.mutateAsync}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
