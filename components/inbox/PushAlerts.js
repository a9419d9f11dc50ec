import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useInboxActions } from '../../hooks/inbox/useInboxActions';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../providers/ServicesProvider';
import { useStaff } from '../../providers/StaffContext';
import { selectAccountState } from '../../state/accountSlice';

/** Shows new inbox messages as system notifications. The bell's badge does not depend on it. */
export function PushAlerts() {
  const { pushService } = useServices();
  const { chain, user } = useStaff();
  const { formatMessage } = useFormat();
  const { openMessage } = useInboxActions();
  const claimsVersion = useSelector((state) => selectAccountState(state).claimsVersion);

  useEffect(
    () => pushService.register({ chainId: chain.id, userId: user.id }),
    [pushService, chain.id, user.id, claimsVersion],
  );

  useEffect(
    () =>
      pushService.onMessage(({ id, route, title, body }) => {
        const content = {
          title: formatMessage(title.key, title.params),
          body: formatMessage(body.key, body.params),
          data: { id, route },
        };
        pushService.showAlert(content).catch((error) => console.warn('notification was not shown', error));
      }),
    [pushService, formatMessage],
  );

  useEffect(() => pushService.onAlertPress(openMessage), [pushService, openMessage]);
  return null;
}
