import { useSessionTotals } from '../../hooks/sessions/useSessionTotals';
import { useFormat } from '../../hooks/useFormat';
import { Touchable } from '../ui/Touchable';

/** Adds the running charge to `label`. `children` do not render again when the charge changes. */
export function SessionTileButton({ session, label, ...props }) {
  const { formatMoney } = useFormat();
  return <Touchable label={`${label}, ${formatMoney(useSessionTotals(session).amountDue)}`} {...props} />;
}
