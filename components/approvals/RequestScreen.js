import { useState } from 'react';
import { canReviewRequest, reviewRequestSchema } from '../../domain/approvals/review.js';
import { useChainStore } from '../../hooks/useChainStore';
import { useFeedback } from '../../hooks/useFeedback';
import { useCommandForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useDocument } from '../../hooks/useSubscription';
import { sizes } from '../../lib/design/tokens';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useStaff } from '../../providers/StaffContext';
import { FormBody } from '../form/FormBody';
import { TextField } from '../form/TextField';
import { Avatar } from '../ui/Avatar';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ResourceScreen } from '../ui/ResourceScreen';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { RequestDetails } from './RequestDetails';
import { RequestStatusBadge } from './RequestStatusBadge';
import { WithdrawRequestSheet } from './WithdrawRequestSheet';

function RequestReview({ request, onBack }) {
  const { t, formatDateTime } = useFormat();
  const { user } = useStaff();
  const { showSuccess } = useFeedback();
  const form = useCommandForm({
    commandName: 'reviewRequest',
    schema: reviewRequestSchema,
    input: { storeId: request.storeId, requestId: request.id },
    initialValues: { decision: 'approved', comment: '' },
    onSuccess: (_, { decision }) => showSuccess(t(`approvals.reviewed.${decision}`)),
  });
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const store = useChainStore(request.storeId);
  const isPending = request.status === 'pending';
  const isReviewable = isPending && canReviewRequest(user, request);

  async function submitDecision(decision) {
    await form.setFieldValue('decision', decision);
    await form.submitForm();
  }

  const reviewButtons = (
    <>
      <Button
        flex={1}
        variant="secondary"
        icon="x"
        label={t('approvals.reject')}
        disabled={form.isSubmitting}
        onPress={() => submitDecision('rejected')}
      />
      <Button
        flex={2}
        icon="check"
        label={t('approvals.approve')}
        disabled={form.isSubmitting}
        onPress={() => submitDecision('approved')}
      />
    </>
  );
  const withdrawButton = isPending && request.userId === user.id && (
    <Button
      flex={1}
      variant="secondary"
      icon="corner-up-left"
      label={t('approvals.withdrawRequest')}
      onPress={() => setIsWithdrawing(true)}
    />
  );
  return (
    <Screen
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t(`approvals.kinds.${request.kind}`)} subtitle={store.name} onBack={onBack} />}
      footer={isReviewable ? reviewButtons : withdrawButton}
    >
      <RowGroup>
        <ListRow
          leading={<Avatar name={request.userName} />}
          title={request.userName}
          subtitle={t('approvals.askedAt', { time: formatDateTime(request.createdAt, store.timezone) })}
          trailing={<RequestStatusBadge request={request} />}
        />
        {request.reviewerId && (
          <ListRow
            leading={<Avatar name={request.reviewerName} tone="accent" />}
            title={t(`approvals.reviewedBy.${request.status}`, { name: request.reviewerName })}
            subtitle={joinDetails([formatDateTime(request.reviewedAt, store.timezone), request.comment])}
          />
        )}
      </RowGroup>
      <RequestDetails request={request} />
      {isPending && !isReviewable && <Banner message={t('approvals.waitingForOthers')} />}
      {isReviewable && (
        <FormBody form={form}>
          <TextField
            name="comment"
            label={t('approvals.comment')}
            hint={t('approvals.commentHint', { name: request.userName })}
          />
        </FormBody>
      )}
      {isWithdrawing && <WithdrawRequestSheet request={request} onClose={() => setIsWithdrawing(false)} />}
    </Screen>
  );
}

/** One request, for its reviewer or for the person who filed it. */
export function RequestScreen({ requestId, onBack }) {
  const { t } = useFormat();
  return (
    <ResourceScreen title={t('approvals.title')} resource={useDocument(`requests/${requestId}`)}>
      {(request) => <RequestReview request={request} onBack={onBack} />}
    </ResourceScreen>
  );
}
