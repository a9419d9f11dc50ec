import { useLocalSearchParams } from 'expo-router';
import { RequestScreen } from '../../../components/approvals/RequestScreen';

// The security rules decide who may read a request: its reviewers and the person who filed it.
export default function RequestRoute() {
  return <RequestScreen requestId={useLocalSearchParams().requestId} />;
}
