import { TableIllustration } from '../../components/ui/TableIllustration';

export default function SignInRoute() {
  return <TableIllustration />;
}
