import { formatPhone } from '../../domain/phone.js';
import { useTiers } from '../../hooks/members/useTiers';
import { useFormat } from '../../hooks/useFormat';
import { useDocument } from '../../hooks/useSubscription';
import { sizes } from '../../lib/design/tokens';
import { combineResources, mapResource } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { ResourceView } from '../ui/ResourceView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { MemberActions } from './MemberActions';
import { MemberCard } from './MemberCard';
import { MemberEditMenu } from './MemberEditMenu';
import { MemberHistory } from './MemberHistory';

/** With `isPane` it stands beside the list, so it has no back button. */
export function MemberScreen({ memberId, isPane = false }) {
  const { t, formatInstantDate } = useFormat();
  const { chain } = useStaff();
  const resource = mapResource(
    combineResources({ member: useDocument(`members/${memberId}`), tiers: useTiers() }),
    (data) => (data.member ? data : null),
  );
  const { member, tiers } = resource.data ?? {};
  const subtitle =
    member &&
    t('members.subtitle', {
      phone: formatPhone(member.phone, chain.country),
      month: formatInstantDate(member.createdAt, 'monthShort'),
    });
  const header = (
    <ScreenHeader title={member?.name ?? t('members.member')} subtitle={subtitle} onBack={isPane ? null : undefined}>
      {member && <MemberEditMenu member={member} />}
    </ScreenHeader>
  );
  return (
    <Screen isTab={isPane} scroll={false} maxWidth={sizes.formWidth} header={header}>
      {member ? (
        <MemberHistory member={member}>
          <MemberCard member={member} tiers={tiers} />
          <MemberActions member={member} />
        </MemberHistory>
      ) : (
        <ResourceView resource={resource}>{() => null}</ResourceView>
      )}
    </Screen>
  );
}
