import { countOf } from '@teeward/rules/text';
import { Tag } from '../../design-system';

const FEW_SPOTS = 2;

export default function SpotsTag({ event: { status, spotsLeft } }) {
  if (status === 'cancelled') return <Tag title="Cancelled" tone="danger" />;
  if (status === 'completed') return <Tag title="Ended" tone="neutral" />;
  if (spotsLeft === 0) return <Tag title="Full · waitlist" tone="neutral" />;
  return <Tag title={`${countOf(spotsLeft, 'spot')} left`} tone={spotsLeft <= FEW_SPOTS ? 'flag' : 'primary'} />;
}
