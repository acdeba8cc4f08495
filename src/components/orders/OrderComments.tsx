import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useOrderQueue, useUnsentComments } from '../../hooks/orders/useOrderQueue';
import { useMe, useTimeZone } from '../../hooks/session/useMe';
import type { QueueItem } from '../../offline/queueItem';
import { SPACING } from '../../theme/tokens';
import { formatInstant } from '../../utils/dateFormats';
import type { CommentBody, Order } from '../../utils/orders';
import { joinDetails } from '../../utils/text';
import { TextSheet } from '../form/TextSheet';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { CommentMenu } from './CommentMenu';
import { UnsentItemState } from './UnsentItemState';

type Props = { order: Order; comments: Schemas['OrderComment'][] | undefined };

export function OrderComments({ order, comments = [] }: Props) {
  const unsentItems = useUnsentComments(order.id).filter(
    (item) => !comments.some((comment) => comment.client_id === item.clientId),
  );
  return (
    <>
      {comments.map((comment) => (
        <StoredComment key={comment.id} comment={comment} />
      ))}
      {unsentItems.map((item) => (
        <UnsentComment key={item.clientId} order={order} item={item} />
      ))}
    </>
  );
}

function StoredComment({ comment }: { comment: Schemas['OrderComment'] }) {
  const { member_id: memberId } = useMe();
  const isRemoved = comment.text === '';
  return (
    <CommentBubble
      author={comment.member_name}
      instant={comment.created_at}
      text={comment.text}
      isEdited={!isRemoved && Boolean(comment.edited_at)}
      menu={!isRemoved && comment.member_id === memberId && <CommentMenu comment={comment} />}
    />
  );
}

function UnsentComment({ order, item }: { order: Order; item: QueueItem<CommentBody> }) {
  const { t } = useTranslation();
  const { name } = useMe();
  const { submitComment } = useOrderQueue(order);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <CommentBubble author={name} instant={item.body.occurred_at} text={item.body.text}>
      <UnsentItemState item={item} onEdit={() => setIsEditing(true)} />
      <TextSheet
        title={t('orders.comments.edit')}
        label={t('orders.comments.label')}
        submitLabel={t('orders.comments.send')}
        initialText={item.body.text}
        isVisible={isEditing}
        onSubmit={(text) => submitComment(text, item)}
        onClose={() => setIsEditing(false)}
      />
    </CommentBubble>
  );
}

type BubbleProps = {
  author: string;
  instant: string;
  text: string;
  isEdited?: boolean;
  menu?: ReactNode;
  children?: ReactNode;
};

function CommentBubble({ author, instant, text, isEdited, menu, children }: BubbleProps) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  return (
    <Row align="flex-start" gap="sm">
      <Avatar name={author} />
      <Card style={styles.bubble}>
        <Row gap="xs">
          <AppText variant="secondary" style={styles.byline}>
            {joinDetails(
              author,
              formatInstant(instant, timeZone),
              isEdited && t('orders.comments.edited'),
            )}
          </AppText>
          {menu && <View style={styles.menu}>{menu}</View>}
        </Row>
        <AppText selectable color={text ? 'textPrimary' : 'textSecondary'}>
          {text || t('orders.comments.removed')}
        </AppText>
        {children}
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
  byline: { flex: 1 },
  menu: { margin: -SPACING.md, marginLeft: 0 },
});
